package page

import (
	"fmt"
	"math"
	"strings"
)

// formatDuration returns "9:45", or "1:15:00" from one hour.
func formatDuration(seconds int) string {
	if seconds >= 3600 {
		return fmt.Sprintf("%d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
	}
	return fmt.Sprintf("%d:%02d", seconds/60, seconds%60)
}

func formatDurationRange(seconds int, secondsMax *int) string {
	if secondsMax == nil {
		return formatDuration(seconds)
	}
	return formatDuration(seconds) + "–" + formatDuration(*secondsMax)
}

// formatSpan returns a duration for use in a sentence: "30 s" or "2 min".
func formatSpan(seconds int) string {
	if seconds%60 == 0 {
		return fmt.Sprintf("%d min", seconds/60)
	}
	return fmt.Sprintf("%d s", seconds)
}

// formatInterval returns what follows "every".
func formatInterval(seconds int) string {
	if seconds == 60 {
		return "minute"
	}
	return formatSpan(seconds)
}

func formatDegrees(degrees float64) string {
	return fmt.Sprint(math.Round(degrees*10) / 10)
}

func formatCelsius(tempC float64, tempCMax *float64) string {
	if tempCMax == nil {
		return formatDegrees(tempC) + " °C"
	}
	return formatDegrees(tempC) + "–" + formatDegrees(*tempCMax) + " °C"
}

func formatFahrenheit(tempC float64) string {
	return formatDegrees(tempC*9/5+32) + " °F"
}

// collectTexts drops the nil and blank texts.
func collectTexts(texts ...*string) []string {
	var collected []string
	for _, text := range texts {
		if text != nil && strings.TrimSpace(*text) != "" {
			collected = append(collected, *text)
		}
	}
	return collected
}
