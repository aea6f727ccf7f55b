package console_test

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
)

// browser keeps the session cookie and the CSRF token, and follows redirects.
type browser struct {
	server    *instance
	cookie    *http.Cookie
	csrfToken string
	// header is added to every request.
	header http.Header
}

type response struct {
	t      *testing.T
	client *browser
	// url is the URL after redirects.
	url      string
	status   int
	header   http.Header
	body     string
	document *html.Node
}

func (b *browser) send(method, target string, header http.Header, body io.Reader) response {
	t := b.server.t
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, target, body)
	maps.Copy(request.Header, header)
	maps.Copy(request.Header, b.header)
	if b.cookie != nil {
		request.AddCookie(b.cookie)
	}
	const noTimeout = -1
	result, err := b.server.app.Test(request, noTimeout)
	require.NoError(t, err)
	data, err := io.ReadAll(result.Body)
	require.NoError(t, err)
	require.NoError(t, result.Body.Close())

	if cookies := result.Cookies(); len(cookies) > 0 {
		b.cookie = cookies[0]
	}
	if result.StatusCode == http.StatusSeeOther {
		return b.get(result.Header.Get("Location"))
	}
	document, err := html.Parse(bytes.NewReader(data))
	require.NoError(t, err)
	for node := range document.Descendants() {
		if getAttribute(node, "name") == "csrf-token" {
			b.csrfToken = getAttribute(node, "content")
		}
	}
	return response{t: t, client: b, url: target, status: result.StatusCode, header: result.Header, body: string(data), document: document}
}

func (b *browser) get(target string) response {
	return b.send(http.MethodGet, target, nil, nil)
}

// post sends exactly values, without adding a CSRF token.
func (b *browser) post(target string, values url.Values) response {
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return b.send(http.MethodPost, target, header, strings.NewReader(values.Encode()))
}

// postJSON sends a request as the page's script does.
func (b *browser) postJSON(target string, value any) response {
	body, err := json.Marshal(value)
	require.NoError(b.server.t, err)
	header := http.Header{"X-Requested-With": {"XMLHttpRequest"}, "X-Csrf-Token": {b.csrfToken}}
	return b.send(http.MethodPost, target, header, bytes.NewReader(body))
}

func (b *browser) upload(target, fileName string, data []byte, values map[string]string) response {
	t := b.server.t
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.WriteField("csrfToken", b.csrfToken))
	for name, value := range values {
		require.NoError(t, writer.WriteField(name, value))
	}
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return b.send(http.MethodPost, target, http.Header{"Content-Type": {writer.FormDataContentType()}}, &body)
}

func (r response) requireStatus(expected int) response {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, r.getText())
	return r
}

// getText returns the text of the page, with single spaces between its text nodes.
func (r response) getText() string {
	return getText(r.document)
}

// getField returns a string field of a JSON response.
func (r response) getField(name string) string {
	r.t.Helper()
	var fields map[string]any
	require.NoError(r.t, json.Unmarshal([]byte(r.body), &fields), r.body)
	value, _ := fields[name].(string)
	return value
}

// getFragmentText returns the text of the HTML in a field of a JSON response.
func (r response) getFragmentText(name string) string {
	r.t.Helper()
	fragment, err := html.Parse(strings.NewReader(r.getField(name)))
	require.NoError(r.t, err)
	return getText(fragment)
}

// readForm returns the action and the values of the first form that has a button labelled buttonLabel.
func (r response) readForm(buttonLabel string) (action string, values url.Values) {
	r.t.Helper()
	nodes := slices.Collect(r.document.Descendants())
	index := slices.IndexFunc(nodes, func(node *html.Node) bool { return node.Data == "button" && getText(node) == buttonLabel })
	require.NotEqual(r.t, -1, index, "no button %q in: %s", buttonLabel, r.getText())
	form := nodes[index]
	for form.Data != "form" {
		form = form.Parent
	}

	values = url.Values{}
	for node := range form.Descendants() {
		isChoice := slices.Contains([]string{"checkbox", "radio"}, getAttribute(node, "type"))
		switch name := getAttribute(node, "name"); {
		case name != "" && node.Data == "input" && (!isChoice || hasAttribute(node, "checked")):
			values.Add(name, getAttribute(node, "value"))
		case node.Data == "option" && hasAttribute(node, "selected"):
			values.Add(getAttribute(node.Parent, "name"), getAttribute(node, "value"))
		}
	}
	if !hasAttribute(form, "action") {
		return r.url, values
	}
	return getAttribute(form, "action"), values
}

// submitForm presses the button labelled buttonLabel after replacing the fields of edits.
func (r response) submitForm(buttonLabel string, edits url.Values) response {
	r.t.Helper()
	action, values := r.readForm(buttonLabel)
	maps.Copy(values, edits)
	return r.client.post(action, values)
}

func getText(root *html.Node) string {
	var words []string
	for node := range root.Descendants() {
		if node.Type == html.TextNode {
			words = append(words, strings.Fields(node.Data)...)
		}
	}
	return strings.Join(words, " ")
}

func hasAttribute(node *html.Node, name string) bool {
	return slices.ContainsFunc(node.Attr, func(attribute html.Attribute) bool { return attribute.Key == name })
}

func getAttribute(node *html.Node, name string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return attribute.Val
		}
	}
	return ""
}
