// Package taxtable validates, publishes and serves the social security and income tax tables.
package taxtable

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"rendeu/server/internal/oapi"
	"rendeu/server/internal/store"
)

// The app converts amounts, rates and factors to integers at these scales.
const (
	maxDecimals       = 2
	maxFactorDecimals = 6
)

const earliestYear = 2000

// Parse validates a JSON document against the TaxTable schema and the rules that a schema cannot
// state. Its errors name the invalid field.
func Parse(document []byte) (store.TaxTable, error) {
	// Windows editors can prepend a byte order mark.
	document = bytes.TrimPrefix(document, []byte("\ufeff"))
	var fields map[string]any
	if err := json.Unmarshal(document, &fields); err != nil {
		return store.TaxTable{}, fmt.Errorf("the document is not a JSON object: %w", err)
	}
	if err := validateFields(fields); err != nil {
		return store.TaxTable{}, err
	}
	var table oapi.TaxTable
	if err := json.Unmarshal(document, &table); err != nil {
		return store.TaxTable{}, err
	}
	if err := validateTable(table); err != nil {
		return store.TaxTable{}, err
	}
	compact, err := json.Marshal(table)
	return store.TaxTable{ValidFrom: table.ValidFrom.Time, Version: table.Version, Document: string(compact)}, err
}

func validateFields(fields map[string]any) error {
	spec, err := oapi.LoadSpec()
	if err != nil {
		return err
	}
	if err := oapi.ValidateValue(spec.Components.Schemas["TaxTable"].Value, fields); err != nil {
		return err
	}
	return validateDecimals(nil, fields)
}

func validateDecimals(path []string, value any) error {
	var problems []error
	switch value := value.(type) {
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(value)) {
			problems = append(problems, validateDecimals(append(path, name), value[name]))
		}
	case []any:
		for index, item := range value {
			problems = append(problems, validateDecimals(append(path, strconv.Itoa(index)), item))
		}
	case float64:
		limit := maxDecimals
		if path[len(path)-1] == "partialFactor" {
			limit = maxFactorDecimals
		}
		if _, decimals, _ := strings.Cut(strconv.FormatFloat(value, 'f', -1, 64), "."); len(decimals) > limit {
			return fmt.Errorf("%s: %v has more than %d decimals", strings.Join(path, "."), value, limit)
		}
	}
	return errors.Join(problems...)
}

func validateTable(table oapi.TaxTable) error {
	problems := []error{
		validateSocialBrackets("socialBrackets", table.SocialBrackets, table.SocialCeiling),
		validateIncomeBrackets("incomeBrackets", table.IncomeBrackets),
		validateReduction("reduction", table.Reduction),
	}
	if table.ValidFrom.Year() < earliestYear {
		problems = append(problems, fmt.Errorf("validFrom: %s must be in %d or later", table.ValidFrom, earliestYear))
	}
	if table.SocialCeiling == 0 {
		problems = append(problems, errors.New("socialCeiling: must be above 0"))
	}
	if table.FederalBrackets != nil {
		problems = append(problems, validateSocialBrackets("federalBrackets", *table.FederalBrackets, table.SocialCeiling))
	}
	if table.Annual != nil {
		problems = append(problems,
			validateIncomeBrackets("annual.brackets", table.Annual.Brackets),
			validateReduction("annual.reduction", table.Annual.Reduction))
	}
	return errors.Join(problems...)
}

func validateSocialBrackets(field string, brackets []oapi.SocialBracket, ceiling float64) error {
	last := len(brackets) - 1
	if limit := brackets[last].UpTo; limit != nil && *limit < ceiling {
		return fmt.Errorf("%s.%d.upTo: %v must be null or reach socialCeiling %v", field, last, *limit, ceiling)
	}
	return validateLimits(field, brackets, func(bracket oapi.SocialBracket) *float64 { return bracket.UpTo })
}

func validateIncomeBrackets(field string, brackets []oapi.IncomeBracket) error {
	if last := len(brackets) - 1; brackets[last].UpTo != nil {
		return fmt.Errorf("%s.%d.upTo: must be null in the last bracket", field, last)
	}
	return validateLimits(field, brackets, func(bracket oapi.IncomeBracket) *float64 { return bracket.UpTo })
}

func validateLimits[Bracket any](field string, brackets []Bracket, getLimit func(Bracket) *float64) error {
	var previous float64
	for index, bracket := range brackets {
		switch limit := getLimit(bracket); {
		case limit == nil && index < len(brackets)-1:
			return fmt.Errorf("%s.%d.upTo: can be null only in the last bracket", field, index)
		case limit != nil && *limit <= previous:
			return fmt.Errorf("%s.%d.upTo: %v must be above the previous limit %v", field, index, *limit, previous)
		case limit != nil:
			previous = *limit
		}
	}
	return nil
}

func validateReduction(field string, reduction *oapi.TaxReduction) error {
	if reduction != nil && reduction.PartialUpTo < reduction.FullUpTo {
		return fmt.Errorf("%s.partialUpTo: %v must be at least fullUpTo %v", field, reduction.PartialUpTo, reduction.FullUpTo)
	}
	return nil
}
