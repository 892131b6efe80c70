// Package tcpproxy puts a loopback proxy in front of a service, so that a test can cut its own
// connections to that service without disturbing the service or its other clients.
package tcpproxy

import (
	"fmt"
	"io"
	"net"
	"sync"
)

// Proxy forwards each accepted connection to one upstream address.
type Proxy struct {
	listener        net.Listener
	upstreamNetwork string
	upstreamAddress string
	observe         func(clientStream io.Reader)

	mutex          sync.Mutex
	isDisconnected bool
	connections    map[net.Conn]struct{}
}

// Start listens on a free loopback port. upstreamNetwork is "tcp" or "unix".
func Start(upstreamNetwork, upstreamAddress string) (*Proxy, error) {
	return StartObserved(upstreamNetwork, upstreamAddress, func(io.Reader) {})
}

// StartObserved is Start with a function that sees each connection's client stream. What it reads is
// forwarded as it reads, and the rest is forwarded after it returns.
func StartObserved(upstreamNetwork, upstreamAddress string, observe func(clientStream io.Reader)) (*Proxy, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen: %w", err)
	}
	proxy := &Proxy{
		listener:        listener,
		upstreamNetwork: upstreamNetwork,
		upstreamAddress: upstreamAddress,
		observe:         observe,
		connections:     map[net.Conn]struct{}{},
	}
	go proxy.acceptConnections()
	return proxy, nil
}

// Address returns the proxy's host and port.
func (p *Proxy) Address() string {
	return p.listener.Addr().String()
}

// Disconnect closes every open connection, and each new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = true
	for connection := range p.connections {
		_ = connection.Close()
	}
	clear(p.connections)
}

// Reconnect forwards new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

// Close stops the proxy and closes its connections.
func (p *Proxy) Close() {
	_ = p.listener.Close()
	p.Disconnect()
}

func (p *Proxy) acceptConnections() {
	for {
		downstream, err := p.listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(downstream)
	}
}

func (p *Proxy) forwardConnection(downstream net.Conn) {
	defer downstream.Close()
	if !p.trackConnection(downstream) {
		return
	}
	upstream, err := net.Dial(p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	// A copy ends when either side closes, which is the normal end of a connection.
	go func() {
		p.observe(io.TeeReader(downstream, upstream))
		_, _ = io.Copy(upstream, downstream)
		_ = upstream.Close()
	}()
	_, _ = io.Copy(downstream, upstream)
}

func (p *Proxy) trackConnection(connection net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDisconnected {
		return false
	}
	p.connections[connection] = struct{}{}
	return true
}
