// Package oapi holds the types, routes and specification generated from openapi.yaml.
package oapi

//go:generate go tool oapi-codegen -config config.yaml ../../openapi.yaml
