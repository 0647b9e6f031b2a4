package api

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"twofoil/server/internal/apperror"
)

const (
	minDateYear = 1900
	maxDateYear = 2100
)

var (
	ginPathReplacer   = strings.NewReplacer("{", ":", "}", "")
	validationOptions = &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		SkipSettingDefaults: true,
		// Without this, a differently cased JSON key would reach the handler unvalidated.
		KeepValidatedValue: true,
	}
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))
}

// operationIndex maps "METHOD /gin/:pattern" to the operation in openapi.yaml.
type operationIndex map[string]*routers.Route

func loadOperations() (operationIndex, error) {
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			operations[method+" "+ginPathReplacer.Replace(path)] = route
		}
	}
	return operations, nil
}

func (o operationIndex) getRoute(c *gin.Context) *routers.Route {
	return o[c.Request.Method+" "+c.FullPath()]
}

func (o operationIndex) isPublic(c *gin.Context) bool {
	security := o.getRoute(c).Operation.Security
	return security != nil && len(*security) == 0
}

func (o operationIndex) validateRequest(c *gin.Context) {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: pathParams, Route: o.getRoute(c), Options: validationOptions}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
		abortWithError(c, describeValidationError(err))
		return
	}
	if body, isValidated := c.Request.Body.(interface{ ValidatedValue() any }); isValidated {
		if field, isFound := findNULField(body.ValidatedValue(), "body"); isFound {
			abortWithError(c, apperror.New(apperror.InvalidRequest, "%s: must not contain the NUL character", field))
		}
	}
}

// describeValidationError names the field and the reason. The library's own text has the user's value.
func describeValidationError(err error) error {
	field, reason := "body", "must be a JSON object with Content-Type application/json"
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		field, reason = requestError.Parameter.Name, "is missing or malformed"
	}
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		reason = schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
	}
	return apperror.New(apperror.InvalidRequest, "%s: %s", field, reason)
}

// findNULField returns the name of a string that PostgreSQL cannot store.
func findNULField(value any, field string) (string, bool) {
	switch typed := value.(type) {
	case string:
		return field, strings.ContainsRune(typed, 0)
	case map[string]any:
		for name, member := range typed {
			if found, isFound := findNULField(member, name); isFound {
				return found, true
			}
		}
	}
	return "", false
}

func validateUUID(value string) error {
	if id, err := uuid.Parse(value); err != nil || id == uuid.Nil {
		return errors.New("must be a non-nil UUID")
	}
	return nil
}

func validateDate(value string) error {
	if date, err := time.Parse(time.DateOnly, value); err != nil || date.Year() < minDateYear || date.Year() > maxDateYear {
		return fmt.Errorf("must be a YYYY-MM-DD date in the years %d to %d", minDateYear, maxDateYear)
	}
	return nil
}
