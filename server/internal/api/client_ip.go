package api

import (
	"context"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5/middleware"
)

// An IPv6 subscriber controls a whole /64, so rate limits treat it as one address.
const ipv6SubscriberBits = 64

func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

// getClientIP returns the key under which rate limits count the request's sender.
func getClientIP(ctx context.Context) string {
	address := middleware.GetClientIPAddr(ctx)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
