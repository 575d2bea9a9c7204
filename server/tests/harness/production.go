package harness

import (
	"maps"
	"os/exec"
	"testing"
	"time"

	"lammah/dev/devserver"
)

// productionBinary is relative to the test packages. `npm run build:server` writes it.
const productionBinary = "../../bin/lammah"

// StartFixtureServer starts the server that prepares accounts and hosts the fake model for
// production processes on storage. It runs on the real time, as they do.
func StartFixtureServer(t testing.TB, storage devserver.TemporaryStorage) *Server {
	server := startDevServer(t, storage, nil)
	server.Clock.SetTime(time.Now())
	return server
}

// StartProduction runs `lammah serve` or `lammah worker` on the server's storage, secrets and fake
// model. A worker's Address is its metrics port.
func (s *Server) StartProduction(commandName string, overrides map[string]string) *Process {
	variables := maps.Clone(s.Variables)
	delete(variables, "SWEEP_INTERVAL")
	delete(variables, "DATABASE_POOL_SIZE")
	variables["HTTP_ADDRESS"], variables["METRICS_ADDRESS"] = FindFreeAddress(s.t), FindFreeAddress(s.t)
	maps.Copy(variables, overrides)
	address := variables["HTTP_ADDRESS"]
	if commandName == "worker" {
		address = variables["METRICS_ADDRESS"]
	}
	return StartProcess(s.t, address, func() *exec.Cmd {
		command := exec.Command(productionBinary, commandName)
		for name, value := range variables {
			command.Env = append(command.Env, name+"="+value)
		}
		return command
	})
}

// ConnectTo returns the same user as a client of the API process.
func (c *Client) ConnectTo(process *Process) *Client {
	connected := *c
	connected.baseURL = "http://" + process.Address
	return &connected
}
