package inbox

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func fetchPath(t *testing.T, inbox *Inbox, target string) *httptest.ResponseRecorder {
	t.Helper()
	recorder := httptest.NewRecorder()
	inbox.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil))
	return recorder
}

func TestMessagesPathListsOneRecipientNewestFirst(t *testing.T) {
	older := Message{Recipient: "giulia@example.com", Subject: "Older"}
	newer := Message{Recipient: "giulia@example.com", Subject: "Newer"}
	inbox := &Inbox{messages: []Message{older, {Recipient: "marco@example.com"}, newer}}

	var actual []Message
	require.NoError(t, json.NewDecoder(fetchPath(t, inbox, "/inbox/messages?recipient=Giulia@example.com").Body).Decode(&actual))

	assert.Equal(t, []Message{newer, older}, actual)
}

func TestPageShowsMarkupAsText(t *testing.T) {
	inbox := &Inbox{messages: []Message{{Subject: "<b>Cup</b>"}}}

	assert.Contains(t, fetchPath(t, inbox, "/inbox").Body.String(), "&lt;b&gt;Cup&lt;/b&gt;")
}
