// Package badinput_test sends malformed and boundary values to every operation of the OpenAPI file and
// to the socket. apptest checks each response against that file.
package badinput_test

import (
	"bytes"
	"encoding/json"
	"flag"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

const randomRequestCount = 15

var seed = flag.Uint64("seed", 1, "seed of the combined mutations and the corrupted bodies")

// probe sends variants of one operation's valid request.
type probe struct {
	fixture
	operation
	// input holds the valid "parameters" and "body" as decoded JSON.
	input       map[string]any
	isSingleUse bool
}

func (p *probe) buildInput() {
	request := p.buildUnknownIDRequest()
	if buildRequest, hasBuilder := requestBuilders[p.OperationID]; hasBuilder {
		request = buildRequest(p.fixture)
	}
	encoded, err := json.Marshal(values{"parameters": request.parameters, "body": request.body})
	require.NoError(p.t, err)
	p.input, p.isSingleUse = nil, request.isSingleUse
	require.NoError(p.t, json.Unmarshal(encoded, &p.input))
	if p.input["parameters"] == nil {
		p.input["parameters"] = values{}
	}
}

// buildUnknownIDRequest serves an operation whose only input is its path.
func (p *probe) buildUnknownIDRequest() validRequest {
	parameters := values{}
	for _, parameter := range p.parameters {
		parameters[parameter.Value.Name] = uuid.New()
	}
	return validRequest{parameters: parameters}
}

func (p *probe) sendMutations(mutations ...mutation) *apptest.Response {
	input := p.input
	for _, applied := range mutations {
		input = replaceValue(input, applied.path, applied.value).(map[string]any)
	}
	var body []byte
	if p.getBodySchema() != nil {
		var err error
		body, err = json.Marshal(input["body"])
		require.NoError(p.t, err)
	}
	return p.sendRequest(input, "application/json", body)
}

func (p *probe) sendRequest(input map[string]any, contentType string, body []byte) *apptest.Response {
	response := p.user.Send(p.method, p.formatPath(input["parameters"].(map[string]any)), contentType, body)
	if response.IsSuccess() && p.isSingleUse {
		p.buildInput()
	}
	return response
}

func (p *probe) checkSingleMutations(mutations []mutation) {
	for _, applied := range mutations {
		response := p.sendMutations(applied)
		assert.Less(p.t, response.StatusCode, http.StatusInternalServerError, "%s", applied)
		assert.False(p.t, applied.mustBeRefused && response.IsSuccess(), "%s was accepted", applied)
	}
}

// checkCombinedMutations combines values that pass the schema, so that they reach the service together.
func (p *probe) checkCombinedMutations(random *rand.Rand, mutations []mutation) {
	mutations = slices.DeleteFunc(slices.Clone(mutations), func(listed mutation) bool { return listed.mustBeRefused })
	for range randomRequestCount {
		first, second := mutations[random.IntN(len(mutations))], mutations[random.IntN(len(mutations))]
		assert.Less(p.t, p.sendMutations(first, second).StatusCode, http.StatusInternalServerError, "%s and %s", first, second)
	}
}

func (p *probe) checkMalformedBodies(random *rand.Rand) {
	for range randomRequestCount {
		body, err := corruptJSON(random, p.input["body"])
		require.NoError(p.t, err)
		assert.Less(p.t, p.sendRequest(p.input, "application/json", body).StatusCode, http.StatusInternalServerError, "%q", body)
	}
	for _, contentType := range []string{"application/json", "text/plain", "multipart/form-data", "multipart/form-data; boundary=x", ";"} {
		for _, body := range [][]byte{nil, []byte("--x\r\n"), bytes.Repeat([]byte("["), 100_000)} {
			assert.Equal(p.t, 4, p.sendRequest(p.input, contentType, body).StatusCode/100, "%s: %.20q", contentType, body)
		}
	}
	if p.getBodySchema() != nil {
		p.sendRequest(p.input, "application/json", bytes.Repeat([]byte(" "), 1<<20+1)).
			RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	}
}

func TestEveryOperationSurvivesBadInput(t *testing.T) {
	t.Parallel()
	document, err := apptest.LoadDocument()
	require.NoError(t, err)
	server := apptest.Start(t)

	for _, tested := range listOperations(document) {
		if len(tested.parameters) == 0 && tested.RequestBody == nil {
			continue
		}
		t.Run(tested.OperationID, func(t *testing.T) {
			t.Parallel()
			user := server.CreateUser("Giulia")
			user.Client = apptest.NewClient(t, server.URL, user.Token)
			prober := &probe{fixture: fixture{server: server, user: user, t: t}, operation: tested}
			prober.buildInput()
			if tested.getBodySchema() != nil {
				prober.sendMutations().RequireSuccess()
			}

			random, mutations := rand.New(rand.NewPCG(*seed, 0)), tested.listMutations(prober.input)
			prober.checkSingleMutations(mutations)
			if len(tested.parameters) > 2 || tested.RequestBody != nil {
				prober.checkCombinedMutations(random, mutations)
			}
			if tested.RequestBody != nil {
				prober.checkMalformedBodies(random)
			}

			// Whatever was accepted must still be readable.
			for _, path := range []string{"/me", "/me/games", "/teams", "/me/scoring-assignments?deviceId=" + uuid.NewString()} {
				user.Get(path).RequireSuccess()
			}
		})
	}
}
