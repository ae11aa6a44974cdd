// Package integration tests the server over HTTP, against real MySQL and Redis servers. Every
// response that a test receives is also checked against openapi.yaml.
package integration
