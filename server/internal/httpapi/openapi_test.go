package httpapi_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var binaryMediaTypes = []string{
	"image/jpeg", "image/png", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

var fiberParameterPattern = regexp.MustCompile(`:(\w+)`)

var loadSpecificationOnce = sync.OnceValues(func() (*openapi3.T, error) {
	for _, mediaType := range binaryMediaTypes {
		openapi3filter.RegisterBodyDecoder(mediaType, openapi3filter.FileBodyDecoder)
	}
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

func loadSpecification(t *testing.T) *openapi3.T {
	t.Helper()
	specification, err := loadSpecificationOnce()
	require.NoError(t, err)
	return specification
}

func requireDocumentedResponse(t *testing.T, actual response) {
	t.Helper()
	router, err := gorillamux.NewRouter(loadSpecification(t))
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(actual.request)
	require.NoError(t, err, "openapi.yaml lacks %s %s", actual.request.Method, actual.request.URL.Path)

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: actual.request, PathParams: pathParameters, Route: route,
		},
		Status:  actual.status,
		Header:  actual.header,
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(actual.body)),
		"status %d, body: %.500s", actual.status, actual.body)
}

func TestSpecificationAndItsExamplesAreValid(t *testing.T) {
	assert.NoError(t, loadSpecification(t).Validate(t.Context()))
}

func TestEveryRouteIsDocumented(t *testing.T) {
	paths := loadSpecification(t).Paths

	for _, route := range startServer(t).app.GetRoutes(true) {
		// Fiber adds a HEAD route for each GET route.
		if route.Method == http.MethodHead {
			continue
		}
		pathItem := paths.Value(fiberParameterPattern.ReplaceAllString(route.Path, "{$1}"))
		assert.True(t, pathItem != nil && pathItem.GetOperation(route.Method) != nil,
			"openapi.yaml lacks %s %s", route.Method, route.Path)
	}
}

func TestEveryDocumentedRouteIsServed(t *testing.T) {
	// Static serving is middleware, which GetRoutes omits.
	servedRoutes := []string{"GET /files/{name}"}
	for _, route := range startServer(t).app.GetRoutes(true) {
		servedRoutes = append(servedRoutes, route.Method+" "+fiberParameterPattern.ReplaceAllString(route.Path, "{$1}"))
	}

	for path, pathItem := range loadSpecification(t).Paths.Map() {
		for method := range pathItem.Operations() {
			assert.Contains(t, servedRoutes, method+" "+path)
		}
	}
}

func TestEveryAdminRouteRefusesAMissingOrWrongKey(t *testing.T) {
	server := startServer(t)
	parameterPattern := regexp.MustCompile(`\{\w+\}`)

	for path, pathItem := range loadSpecification(t).Paths.Map() {
		if !strings.HasPrefix(path, "/admin/") {
			continue
		}
		for method := range pathItem.Operations() {
			for _, key := range []string{"", adminKey + "x", adminKey[:len(adminKey)-1]} {
				server.send(request{method: method, path: parameterPattern.ReplaceAllString(path, "1"), bearer: key}).
					requireError(http.StatusUnauthorized, "unauthorized")
			}
		}
	}
}

func TestContentExampleIsWhatTheServerServes(t *testing.T) {
	server := startServer(t)
	example := loadSpecification(t).Components.Schemas["Content"].Value.Example
	const exampleVersion = 1_795_000_000
	server.clock.Set(time.Unix(exampleVersion, 0))

	server.sendAsAdmin(http.MethodPut, "/admin/content", example).requireStatus(http.StatusOK)

	expected, err := json.Marshal(example)
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), string(server.get("/content").body))
}
