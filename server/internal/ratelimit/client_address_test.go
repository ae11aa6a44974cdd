package ratelimit

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, scenario := range map[string]struct {
		peer         string
		forwardedFor []string
		expected     string
	}{
		"untrusted peer":            {"198.51.100.1:80", []string{"203.0.113.1"}, "198.51.100.1"},
		"proxy without a header":    {"10.0.0.1:80", nil, "10.0.0.1"},
		"two proxies":               {"10.0.0.1:80", []string{"203.0.113.1, 10.0.0.2"}, "203.0.113.1"},
		"hop written by the client": {"10.0.0.1:80", []string{"192.0.2.1, 203.0.113.1"}, "203.0.113.1"},
		"header sent by the client": {"10.0.0.1:80", []string{"192.0.2.1", "203.0.113.1"}, "203.0.113.1"},
		"malformed hop":             {"10.0.0.1:80", []string{"192.0.2.1, unknown"}, "10.0.0.1"},
		"hop with a port":           {"10.0.0.1:80", []string{"[2001:db8::1]:443"}, "2001:db8::1"},
		"IPv4-mapped peer":          {"[::ffff:10.0.0.1]:80", []string{"203.0.113.1"}, "203.0.113.1"},
	} {
		request := &http.Request{RemoteAddr: scenario.peer, Header: http.Header{"X-Forwarded-For": scenario.forwardedFor}}
		assert.Equal(t, scenario.expected, GetClientAddress(request, trustedProxies).String(), name)
	}
}
