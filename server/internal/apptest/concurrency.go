package apptest

import "sync"

// SendConcurrently calls send with each index below count, all at once, and returns the responses by index.
func SendConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-startSignal
			responses[index] = send(index)
		})
	}
	close(startSignal)
	group.Wait()
	return responses
}

// CountStatusCodes returns how many of responses have each status code.
func CountStatusCodes(responses []*Response) map[int]int {
	countsByStatusCode := make(map[int]int)
	for _, response := range responses {
		countsByStatusCode[response.StatusCode]++
	}
	return countsByStatusCode
}
