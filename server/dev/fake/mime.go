package fake

import (
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
)

// parseMessage returns the subject and the first part of a multipart message, which is its text.
func parseMessage(reader io.Reader) (subject, text string, err error) {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return "", "", fmt.Errorf("read message: %w", err)
	}
	subject, err = new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return "", "", fmt.Errorf("decode Subject: %w", err)
	}
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return "", "", fmt.Errorf("parse Content-Type: %w", err)
	}
	part, err := multipart.NewReader(message.Body, parameters["boundary"]).NextPart()
	if err != nil {
		return "", "", fmt.Errorf("read first part: %w", err)
	}
	content, err := io.ReadAll(part)
	return subject, strings.ReplaceAll(string(content), "\r\n", "\n"), err
}
