// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"rendeu/server/internal/config"
	"rendeu/server/internal/domain"
)

// phaseTimeout applies to each of connecting, the handshake and the transfer.
const phaseTimeout = 4 * time.Second

// Sender opens one SMTP connection per message, so an outage leaves no state behind.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender does not connect.
func NewSender(settings config.SMTP) (*Sender, error) {
	options := []gomail.Option{
		gomail.WithPort(int(settings.Port)),
		gomail.WithTimeout(phaseTimeout),
		gomail.WithoutRset(),
	}
	switch settings.TLS {
	case config.TLSStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure the SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendCode returns once the SMTP server has accepted the message. Its errors never hold the
// recipient or the code.
func (s *Sender) SendCode(ctx context.Context, recipient, code string, language domain.Language) error {
	message, err := composeCodeMessage(code, language)
	if err != nil {
		return err
	}
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if message.To(recipient) != nil {
		return domain.ErrInvalidEmail
	}

	err = s.client.DialAndSendWithContext(ctx, message)
	// A failed QUIT after the server accepted the message is still a delivery.
	if err == nil || message.IsDelivered() {
		return nil
	}
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		// The text of a SendError quotes the recipient.
		err = fmt.Errorf("%s: SMTP status %d %s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	}
	return fmt.Errorf("%w: %w", domain.ErrEmailDeliveryFailed, err)
}
