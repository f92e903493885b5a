package app_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// faultProxy forwards TCP to a service, so that a test can cut its own
// connections while the service keeps running.
type faultProxy struct {
	// url is the service's URL with the proxy's address.
	url string

	mutex sync.Mutex
	// connectionCtx is cancelled to close every connection.
	connectionCtx     context.Context
	cancelConnections context.CancelFunc
}

func startProxy(t *testing.T, serviceURL string) *faultProxy {
	address, err := url.Parse(serviceURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	target := address.Host
	address.Host = listener.Addr().String()

	proxy := &faultProxy{url: address.String()}
	proxy.restoreConnections()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.cutConnections()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client, target)
		}
	}()
	return proxy
}

// cutConnections closes the open connections, and each new one until restoreConnections.
func (p *faultProxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelConnections()
}

func (p *faultProxy) restoreConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionCtx, p.cancelConnections = context.WithCancel(context.Background())
}

func (p *faultProxy) forward(client net.Conn, target string) {
	defer func() { _ = client.Close() }()
	p.mutex.Lock()
	connectionCtx := p.connectionCtx
	p.mutex.Unlock()

	service, err := new(net.Dialer).DialContext(connectionCtx, "tcp", target)
	if err != nil {
		return
	}
	context.AfterFunc(connectionCtx, func() { _ = service.Close() })
	go func() {
		_, _ = io.Copy(service, client)
		_ = service.Close()
	}()
	_, _ = io.Copy(client, service)
}
