package integration

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
)

type proxyMode string

const (
	forwarding proxyMode = "forwarding"
	// stopped closes every connection, like a service that has exited.
	stopped proxyMode = "stopped"
	// unresponsive keeps connections open and drops their data, like a network partition.
	unresponsive proxyMode = "unresponsive"
)

// proxy simulates the outage of a service that other tests go on using.
type proxy struct {
	listener        net.Listener
	network, target string

	mutex       sync.Mutex
	mode        proxyMode
	connections []net.Conn
}

func startProxy(tb testing.TB, network, target string) *proxy {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	p := &proxy{listener: listener, network: network, target: target, mode: forwarding}
	tb.Cleanup(func() {
		_ = listener.Close()
		p.setMode(stopped)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.connectClient(tb, client)
		}
	}()
	return p
}

func (p *proxy) getAddress() string { return p.listener.Addr().String() }

func (p *proxy) getMode() proxyMode {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.mode
}

// setMode closes the open connections, unless they are to hang.
func (p *proxy) setMode(mode proxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	if mode != unresponsive {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
		p.connections = nil
	}
}

func (p *proxy) connectClient(tb testing.TB, client net.Conn) {
	tb.Helper()
	p.mutex.Lock()
	mode := p.mode
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if mode == unresponsive {
		return
	}
	defer client.Close()
	if mode == stopped {
		return
	}
	upstream, err := new(net.Dialer).DialContext(tb.Context(), p.network, p.target)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() {
		_, _ = io.Copy(proxyWriter{p, client}, upstream)
		_ = client.Close()
	}()
	_, _ = io.Copy(proxyWriter{p, upstream}, client)
}

type proxyWriter struct {
	proxy       *proxy
	destination io.Writer
}

func (w proxyWriter) Write(data []byte) (int, error) {
	if w.proxy.getMode() == unresponsive {
		return len(data), nil
	}
	return w.destination.Write(data)
}

func (s *system) proxyMySQL() (*proxy, replicaOption) {
	settings, err := mysql.ParseDSN(s.database.DSN)
	require.NoError(s.t, err)
	p := startProxy(s.t, settings.Net, settings.Addr)
	settings.Net, settings.Addr = "tcp", p.getAddress()
	return p, withVariable("MYSQL_DSN", settings.FormatDSN())
}

func (s *system) proxyRedis() (*proxy, replicaOption) {
	redisURL, err := url.Parse(devenv.GetRedisURL())
	require.NoError(s.t, err)
	p := startProxy(s.t, "tcp", redisURL.Host)
	redisURL.Host = p.getAddress()
	return p, withVariable("REDIS_URL", redisURL.String())
}

func (s *system) proxySMTP() (*proxy, replicaOption) {
	p := startProxy(s.t, "tcp", s.Inbox.Address())
	_, port, err := net.SplitHostPort(p.getAddress())
	require.NoError(s.t, err)
	return p, withVariable("SMTP_PORT", port)
}
