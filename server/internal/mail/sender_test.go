package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"lammah/internal/config"
	"lammah/internal/mail"
)

const rejectedAddress = "unknown@example.com"

// inbox is an SMTP session that forwards each accepted message.
type inbox chan *gomail.Msg

func (inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }

func (inbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == rejectedAddress {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (i inbox) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	i <- message
	return err
}

func startSMTPServer(t *testing.T, security string) (*mail.Sender, inbox) {
	messages := make(inbox, 1)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return messages, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	port := listener.Addr().(*net.TCPAddr).Port
	sender, err := mail.NewSender(config.SMTP{Host: "127.0.0.1", Port: port, Security: security, From: "hello@lammah.example"})
	require.NoError(t, err)
	return sender, messages
}

func TestSendSignInCodeDeliversTheCodeAsTextAndHTML(t *testing.T) {
	sender, messages := startSMTPServer(t, "none")

	require.NoError(t, sender.SendSignInCode(t.Context(), "member@example.com", "048291"))

	actual := <-messages
	require.Equal(t, "member@example.com", actual.GetTo()[0].Address)
	require.Len(t, actual.GetParts(), 2)
	for _, part := range actual.GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		require.Contains(t, string(content), "048291")
	}
}

func TestSendSignInCodeRequiresSTARTTLSByDefault(t *testing.T) {
	sender, messages := startSMTPServer(t, "starttls")

	require.Error(t, sender.SendSignInCode(t.Context(), "member@example.com", "048291"))
	require.Empty(t, messages)
}

func TestSendSignInCodeKeepsTheRecipientOutOfItsError(t *testing.T) {
	sender, _ := startSMTPServer(t, "none")

	actual := sender.SendSignInCode(t.Context(), rejectedAddress, "048291")

	require.ErrorContains(t, actual, "550")
	require.NotContains(t, actual.Error(), rejectedAddress)
}
