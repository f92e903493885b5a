package page

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"wetside/server/api"
	"wetside/server/internal/combination"
)

// maxBarCount bounds the page's size for a scheme with a very short interval.
const maxBarCount = 240

type agitationView struct {
	Name        string
	Description string
	Bars        []agitationBar
}

// agitationBar is one agitation on the strip that spans the develop time.
type agitationBar struct{ StartPercent, WidthPercent float64 }

func buildAgitationView(scheme combination.Scheme, developSeconds int) agitationView {
	view := agitationView{Name: scheme.Name, Description: describeScheme(scheme)}
	toPercent := func(seconds int) float64 { return 100 * float64(seconds) / float64(developSeconds) }
	events := listEvents(scheme, developSeconds)
	if len(events) > maxBarCount {
		events = []api.AgitationEvent{{Seconds: developSeconds}}
	}
	// The SVG element clips the bars at the end of the step.
	for _, event := range events {
		view.Bars = append(view.Bars, agitationBar{toPercent(event.OffsetSeconds), toPercent(event.Seconds)})
	}
	return view
}

func listEvents(scheme combination.Scheme, stepSeconds int) []api.AgitationEvent {
	switch {
	case len(scheme.CustomEvents) > 0:
		return scheme.CustomEvents
	case scheme.IntervalSeconds == 0:
		return []api.AgitationEvent{{Seconds: stepSeconds}}
	}
	events := []api.AgitationEvent{{Seconds: scheme.InitialSeconds}}
	for offset := scheme.IntervalSeconds; offset < stepSeconds && scheme.AgitateSeconds > 0; offset += scheme.IntervalSeconds {
		events = append(events, api.AgitationEvent{OffsetSeconds: offset, Seconds: scheme.AgitateSeconds})
	}
	return events
}

func describeScheme(scheme combination.Scheme) string {
	if len(scheme.CustomEvents) > 0 {
		return "Agitate " + describeEvents(scheme.CustomEvents)
	}
	if scheme.IntervalSeconds == 0 {
		return "Agitate all the time"
	}
	var parts []string
	if scheme.InitialSeconds > 0 {
		parts = append(parts, formatSpan(scheme.InitialSeconds)+" at the start")
	}
	if scheme.AgitateSeconds > 0 {
		parts = append(parts, formatSpan(scheme.AgitateSeconds)+" every "+formatInterval(scheme.IntervalSeconds))
	}
	if len(parts) == 0 {
		return "No agitation"
	}
	return "Agitate " + strings.Join(parts, ", then ")
}

func describeEvents(events []api.AgitationEvent) string {
	compareOffsets := func(a, b api.AgitationEvent) int { return cmp.Compare(a.OffsetSeconds, b.OffsetSeconds) }
	var parts []string
	for _, event := range slices.SortedFunc(slices.Values(events), compareOffsets) {
		parts = append(parts, fmt.Sprintf("%s at %s", formatSpan(event.Seconds), formatDuration(event.OffsetSeconds)))
	}
	return strings.Join(parts, ", ")
}
