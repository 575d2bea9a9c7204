package harness

import (
	"slices"
	"sync"

	"lammah/dev/fake"
)

// SetModelMode applies mode to every later model request.
func (s *Server) SetModelMode(mode fake.ModelMode) {
	s.LanguageModel.SetBehavior(fake.ModelBehavior{Mode: mode})
}

// RecordModelRequests answers normally and returns a function that lists the requests since this call.
func (s *Server) RecordModelRequests() (listRequests func() []fake.ModelRequest) {
	var mutex sync.Mutex
	var requests []fake.ModelRequest
	s.LanguageModel.InterceptRequests(func(request fake.ModelRequest) fake.ModelBehavior {
		mutex.Lock()
		defer mutex.Unlock()
		requests = append(requests, request)
		return fake.ModelBehavior{}
	})
	return func() []fake.ModelRequest {
		mutex.Lock()
		defer mutex.Unlock()
		return slices.Clone(requests)
	}
}

// RunDuringModelCall runs action once, after the next model request arrives and before any is answered.
func (s *Server) RunDuringModelCall(action func()) {
	runOnce := sync.OnceFunc(func() {
		s.SetModelMode(fake.ModeNormal)
		action()
	})
	s.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		runOnce()
		return fake.ModelBehavior{}
	})
}
