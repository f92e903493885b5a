package main

import (
	"net"
	"net/http"
	"net/smtp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInboxExtractsTheCodeFromAnEncodedMessage(t *testing.T) {
	messages := &inbox{}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := newSMTPServer(messages)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	content := "Subject: Sign in\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\nYour code is 123=\r\n456.\r\n"
	require.NoError(t, smtp.SendMail(listener.Addr().String(), nil, "app@example.com", []string{"ada@example.com"}, []byte(content)))

	received := messages.list("Ada@example.com")
	require.Len(t, received, 1)
	assert.Equal(t, "123456", received[0].Code)
}

func TestInboxPageShowsTheCode(t *testing.T) {
	messages := &inbox{}
	messages.add(message{To: "ada@example.com", Code: "654321"})

	assert.HTTPBodyContains(t, newInboxHandler(messages).ServeHTTP, http.MethodGet, "/", nil, "654321")
}
