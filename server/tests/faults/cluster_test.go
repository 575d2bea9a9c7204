//go:build faults

// Package faults breaks parts of a running deployment. Each test starts its own PostgreSQL, Redis
// and SMTP server, two API processes and two workers, all on loopback.
package faults

import (
	"io"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

const nobodyUserID = 65534

type cluster struct {
	*harness.Server
	postgres, redis *harness.Process
	apis, workers   [2]*harness.Process
	smtpAddress     string
}

func startCluster(t *testing.T) *cluster {
	t.Parallel()
	cluster := &cluster{postgres: startPostgres(t), redis: startRedis(t), smtpAddress: harness.FindFreeAddress(t)}
	var storage devserver.TemporaryStorage
	require.Eventually(t, func() bool {
		var err error
		storage, err = devserver.CreateTemporaryStorage(t.Context(), "postgres://lammah@"+cluster.postgres.Address, "redis://"+cluster.redis.Address)
		return err == nil
	}, time.Minute, 100*time.Millisecond)
	cluster.Server = harness.StartFixtureServer(t, storage)

	variables := map[string]string{"SMTP_HOST": "127.0.0.1", "SMTP_PORT": getPort(cluster.smtpAddress), "SMTP_SECURITY": "none", "LLM_CONCURRENCY": "1"}
	for index := range 2 {
		cluster.apis[index] = cluster.StartProduction("serve", variables)
		cluster.workers[index] = cluster.StartProduction("worker", variables)
	}
	return cluster
}

// createRelationship returns a Plus user's relationship through the first API process.
func (c *cluster) createRelationship() harness.Relationship {
	return c.CreatePlusUser().ConnectTo(c.apis[0]).CreateRelationship()
}

func (c *cluster) waitForImport(relationship harness.Relationship, chatImport contract.ChatImport, expected contract.ChatImportStatus) {
	c.WaitUntil(func() bool { return relationship.GetImport(chatImport.ID).Status == expected })
}

func getPort(address string) string {
	_, port, _ := net.SplitHostPort(address)
	return port
}

func startRedis(t *testing.T) *harness.Process {
	address := harness.FindFreeAddress(t)
	return harness.StartProcess(t, address, func() *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", getPort(address), "--save", "", "--dir", t.TempDir())
	})
}

func startPostgres(t *testing.T) *harness.Process {
	binaryDirectory, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err)
	dataDirectory, err := os.MkdirTemp("", "lammah-postgres")
	require.NoError(t, err)
	t.Cleanup(func() { os.RemoveAll(dataDirectory) })

	attributes := &syscall.SysProcAttr{}
	if os.Geteuid() == 0 { // PostgreSQL refuses to run as root.
		attributes.Credential = &syscall.Credential{Uid: nobodyUserID, Gid: nobodyUserID}
		require.NoError(t, os.Chown(dataDirectory, nobodyUserID, nobodyUserID))
	}
	createCommand := func(name string, arguments ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(strings.TrimSpace(string(binaryDirectory)), name), append(arguments, "-D", dataDirectory)...)
		command.SysProcAttr, command.Dir = attributes, dataDirectory
		return command
	}
	output, err := createCommand("initdb", "--no-sync", "--auth=trust", "--username=lammah", "--encoding=UTF8", "--no-locale").CombinedOutput()
	require.NoError(t, err, string(output))

	address := harness.FindFreeAddress(t)
	process := harness.StartProcess(t, address, func() *exec.Cmd {
		return createCommand("postgres", "-h", "127.0.0.1", "-p", getPort(address), "-k", dataDirectory)
	})
	t.Cleanup(func() { process.Stop(syscall.SIGQUIT) }) // Unlike SIGKILL, this ends its child processes.
	return process
}

// discardingSession is an SMTP session that accepts every message.
type discardingSession struct{}

func (discardingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (discardingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (discardingSession) Data(io.Reader) error                 { return nil }
func (discardingSession) Reset()                               {}
func (discardingSession) Logout() error                        { return nil }

func (c *cluster) startSMTPServer(t *testing.T) {
	listener, err := net.Listen("tcp", c.smtpAddress)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return discardingSession{}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
}
