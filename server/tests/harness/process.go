package harness

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// Process is a child process that listens on Address. It is killed when the test ends.
type Process struct {
	Address       string
	t             testing.TB
	createCommand func() *exec.Cmd
	command       *exec.Cmd
	logFile       *os.File
}

// FindFreeAddress returns a loopback address on which nothing listens.
func FindFreeAddress(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

// StartProcess runs the result of createCommand and waits until it accepts connections on address.
func StartProcess(t testing.TB, address string, createCommand func() *exec.Cmd) *Process {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "process.log"))
	require.NoError(t, err)
	process := &Process{Address: address, t: t, createCommand: createCommand, logFile: logFile}
	t.Cleanup(func() {
		process.Stop(syscall.SIGKILL)
		if logs, _ := os.ReadFile(logFile.Name()); t.Failed() {
			t.Logf("%s\n%s", process.command, logs[max(len(logs)-4000, 0):])
		}
		logFile.Close()
	})
	process.Start()
	return process
}

// Start runs the process again after Stop, on the same address.
func (p *Process) Start() {
	p.command = p.createCommand()
	p.command.Stdout, p.command.Stderr = p.logFile, p.logFile
	require.NoError(p.t, p.command.Start())
	waitUntil(p.t, func() bool {
		connection, err := net.Dial("tcp", p.Address)
		return err == nil && connection.Close() == nil
	})
}

// Stop sends signal and waits for the exit. It does nothing when the process is not running.
func (p *Process) Stop(signal syscall.Signal) {
	if p.command.Process != nil && p.command.Process.Signal(signal) == nil {
		_ = p.command.Wait()
	}
}

// GetPeakMegabytes returns the peak resident memory of the running process, on Linux.
func (p *Process) GetPeakMegabytes() float64 {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	require.NoError(p.t, err)
	kibibytes, err := strconv.ParseFloat(string(peakMemoryPattern.FindSubmatch(status)[1]), 64)
	require.NoError(p.t, err)
	return kibibytes * 1024 / 1e6
}
