package mail

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/fake"
	"rendeu/server/internal/config"
	"rendeu/server/internal/domain"
)

func TestCodeIsNotSentInPlainTextWhenTLSIsRequired(t *testing.T) {
	inbox, err := fake.StartInbox(t.Context(), nil)
	require.NoError(t, err)
	defer inbox.Close()
	port := netip.MustParseAddrPort(inbox.Address()).Port()

	for _, mode := range []config.TLSMode{config.TLSStartTLS, config.TLSImplicit} {
		sender, err := NewSender(config.SMTP{Host: "127.0.0.1", Port: port, TLS: mode, From: "no-reply@example.com"})
		require.NoError(t, err)
		require.ErrorIs(t, sender.SendCode(t.Context(), "ana@example.com", "123456", domain.English), domain.ErrEmailDeliveryFailed)
	}

	assert.Empty(t, inbox.ListMessages())
}
