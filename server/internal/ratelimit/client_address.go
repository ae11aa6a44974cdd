package ratelimit

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// GetClientAddress returns the address to limit. It follows X-Forwarded-For from the right for as
// long as each hop is a trusted proxy, because a client can write anything further left.
func GetClientAddress(request *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	address := parseAddress(request.RemoteAddr)
	hops := strings.Split(strings.Join(request.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwarded := parseAddress(strings.TrimSpace(hop))
		if !isTrusted || !forwarded.IsValid() {
			break
		}
		address = forwarded
	}
	return address
}

// parseAddress accepts an optional port, and returns the zero Addr for malformed text.
func parseAddress(text string) netip.Addr {
	address, _ := netip.ParseAddr(text)
	if withPort, err := netip.ParseAddrPort(text); err == nil {
		address = withPort.Addr()
	}
	return address.Unmap().WithZone("")
}
