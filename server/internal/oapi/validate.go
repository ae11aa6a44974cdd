package oapi

import (
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

// LoadSpec returns the parsed openapi.yaml. Callers share it and must not modify it.
var LoadSpec = sync.OnceValues(GetSpec)

// ValidateValue checks a decoded JSON value against schema. The error names the field, and never
// quotes its value.
func ValidateValue(schema *openapi3.Schema, value any) error {
	err := schema.VisitJSON(value)
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return err
	}
	// The reason of an allOf mismatch is in its cause.
	for {
		cause, hasCause := errors.AsType[*openapi3.SchemaError](schemaError.Origin)
		if !hasCause {
			break
		}
		schemaError = cause
	}
	path := schemaError.JSONPointer()
	if len(path) == 0 {
		return errors.New(schemaError.Reason)
	}
	return fmt.Errorf("%s: %s", strings.Join(path, "."), schemaError.Reason)
}
