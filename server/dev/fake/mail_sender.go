package fake

import (
	"context"
	"fmt"
	"io"
	"sync"
)

// SignInMail is one sent code.
type SignInMail struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

// MailSender prints each code to Output and keeps the latest.
type MailSender struct {
	Output  io.Writer
	mutex   sync.Mutex
	latest  SignInMail
	failure error
}

// SendSignInCode implements service.MailSender.
func (s *MailSender) SendSignInCode(_ context.Context, email, code string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure != nil {
		return s.failure
	}
	s.latest = SignInMail{Email: email, Code: code}
	_, err := fmt.Fprintf(s.Output, "Sign-in code for %s: %s\n", email, code)
	return err
}

// GetLatestMail returns the last sent code.
func (s *MailSender) GetLatestMail() SignInMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.latest
}

// SetFailure makes every send return failure until it is set to nil.
func (s *MailSender) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}
