// Package serverprocess builds the production binary and runs it on loopback, for the fault tests and the benchmark.
package serverprocess

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"syscall"
	"time"

	"sideout/internal/config"
)

const (
	startTimeout      = time.Minute
	startPollInterval = 10 * time.Millisecond
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// Process is one running instance.
type Process struct {
	URL string

	command   *exec.Cmd
	logPath   string
	exited    chan struct{}
	exitError error
}

// BuildBinary builds the static production binary into outputDirectory and returns its path.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "sideout")
	command := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "sideout/cmd/sideout")
	command.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Start runs the binary on a free loopback port, with settings as its whole environment, and returns
// once it listens. Its log is written beside the binary. The caller stops or kills it.
func Start(binaryPath string, settings config.Config) (*Process, error) {
	environment, err := formatEnvironment(settings)
	if err != nil {
		return nil, err
	}
	logFile, err := os.CreateTemp(filepath.Dir(binaryPath), "*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	process := &Process{command: exec.Command(binaryPath), logPath: logFile.Name(), exited: make(chan struct{})}
	process.command.Env, process.command.Stdout, process.command.Stderr = environment, logFile, logFile
	if err := process.command.Start(); err != nil {
		return nil, fmt.Errorf("start the server: %w", err)
	}
	go func() {
		process.exitError = process.command.Wait()
		close(process.exited)
	}()
	if err := process.waitUntilListening(); err != nil {
		process.Kill()
		return nil, err
	}
	return process, nil
}

// Stop sends SIGTERM and returns an error unless the process exits with status 0.
func (p *Process) Stop() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return err
	}
	<-p.exited
	return p.exitError
}

// Kill ends the process with SIGKILL, unless it has already exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

// ReadLog returns everything that the process has written.
func (p *Process) ReadLog() (string, error) {
	content, err := os.ReadFile(p.logPath)
	return string(content), err
}

// MeasureResidentBytes returns the process's resident set size.
func (p *Process) MeasureResidentBytes(ctx context.Context) (int, error) {
	output, err := exec.CommandContext(ctx, "ps", "-o", "rss=", "-p", strconv.Itoa(p.command.Process.Pid)).Output()
	if err != nil {
		return 0, fmt.Errorf("run ps: %w", err)
	}
	kibibytes, err := strconv.Atoi(strings.TrimSpace(string(output)))
	return kibibytes << 10, err
}

func (p *Process) waitUntilListening() error {
	timeout := time.After(startTimeout)
	for {
		select {
		case <-p.exited:
			log, err := p.ReadLog()
			return errors.Join(fmt.Errorf("the server exited at start-up: %s", log), err)
		case <-timeout:
			return fmt.Errorf("the server did not listen within %s", startTimeout)
		case <-time.After(startPollInterval):
		}
		log, err := p.ReadLog()
		if err != nil {
			return err
		}
		if match := listeningPattern.FindStringSubmatch(log); match != nil {
			p.URL = "http://" + match[1]
			return nil
		}
	}
}
