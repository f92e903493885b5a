package main

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"log"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"
)

//go:embed inbox.gohtml
var inboxSource string

var inboxTemplate = template.Must(template.New("inbox").Parse(inboxSource))

type message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	// Code is the first six-digit number of Text.
	Code       string    `json:"code,omitempty"`
	ReceivedAt time.Time `json:"receivedAt"`
}

type inbox struct {
	mutex    sync.Mutex
	messages []message
}

func (i *inbox) add(received message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, received)
}

// list returns the messages to recipient, newest first. An empty recipient
// matches every message.
func (i *inbox) list(recipient string) []message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []message{}
	for _, candidate := range slices.Backward(i.messages) {
		if recipient == "" || strings.EqualFold(candidate.To, recipient) {
			matches = append(matches, candidate)
		}
	}
	return matches
}

// newInboxHandler serves a page at / and JSON at /messages?to=ADDRESS.
func newInboxHandler(messages *inbox) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{$}", func(w http.ResponseWriter, _ *http.Request) {
		if err := inboxTemplate.Execute(w, messages.list("")); err != nil {
			log.Printf("render inbox: %v", err)
		}
	})
	mux.HandleFunc("GET /messages", func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		if err := json.NewEncoder(w).Encode(messages.list(r.URL.Query().Get("to"))); err != nil {
			log.Printf("encode messages: %v", err)
		}
	})
	return mux
}
