package importer

import (
	"time"

	"github.com/google/uuid"
)

type Snapshot struct {
	Items     []Combination `json:"items"`
	Reference Reference     `json:"reference"`
}

type Reference struct {
	Schemes    []Scheme         `json:"schemes"`
	Films      []Film           `json:"films"`
	Developers []Developer      `json:"developers"`
	Sources    []SourceDocument `json:"sources"`
	Kits       []ColourKit      `json:"kits"`
}

type Scheme struct {
	ID              uuid.UUID  `json:"id"`
	OwnerID         *uuid.UUID `json:"ownerId"`
	Slug            string     `json:"slug"`
	Name            string     `json:"name"`
	InitialSeconds  int        `json:"initialSeconds"`
	IntervalSeconds int        `json:"intervalSeconds"`
	AgitateSeconds  int        `json:"agitateSeconds"`
	CustomEvents    []struct{} `json:"customEvents"`
	InversionCount  int        `json:"inversionCount,omitzero"`
	UpdatedAt       time.Time  `json:"updatedAt"`
	Deleted         bool       `json:"deleted"`
}

type Film struct {
	Name         string   `json:"name"`
	Manufacturer string   `json:"manufacturer"`
	BoxIso       int      `json:"boxIso,omitzero"`
	Process      string   `json:"process"`
	Aliases      []string `json:"aliases"`
}

type Developer struct {
	Name         string   `json:"name"`
	Manufacturer string   `json:"manufacturer"`
	Process      string   `json:"process"`
	Aliases      []string `json:"aliases"`
}

type SourceDocument struct {
	ID                   string `json:"id"`
	Publisher            string `json:"publisher"`
	Title                string `json:"title"`
	Edition              string `json:"edition"`
	TranscribedBy        string `json:"transcribedBy,omitzero"`
	TranscriptionLicence string `json:"transcriptionLicence,omitzero"`
	URL                  string `json:"url,omitzero"`
}

type ColourKit struct {
	Developer     string         `json:"developer"`
	Process       string         `json:"process"`
	Steps         []Step         `json:"steps"`
	PushPullTimes []PushPullTime `json:"pushPullTimes"`
}

type PushPullTime struct {
	Stops             int       `json:"stops"`
	TempC             float64   `json:"tempC"`
	Seconds           int       `json:"seconds,omitzero"`
	DeltaSeconds      int       `json:"deltaSeconds,omitzero"`
	AgitationSchemeID uuid.UUID `json:"agitationSchemeId"`
	SourceID          string    `json:"sourceId"`
}

type Step struct {
	ID                uuid.UUID `json:"id"`
	Order             int       `json:"order"`
	Name              string    `json:"name"`
	Kind              string    `json:"kind"`
	Seconds           int       `json:"seconds"`
	UseAgitation      bool      `json:"useAgitation"`
	AgitationSchemeID uuid.UUID `json:"agitationSchemeId,omitzero"`
	TempC             float64   `json:"tempC,omitzero"`
	TempCMax          float64   `json:"tempCMax,omitzero"`
	Note              string    `json:"note,omitzero"`
}

type PublishedTime struct {
	SourceID   string `json:"sourceId"`
	Page       string `json:"page,omitzero"`
	SecondsMax int    `json:"secondsMax,omitzero"`
	Notes      string `json:"notes,omitzero"`
	Caution    string `json:"caution,omitzero"`
}

type Publication struct {
	PublishedTime
	ByManufacturer  bool `json:"byManufacturer"`
	Rotary          bool `json:"rotary"`
	AgitationStated bool `json:"agitationStated"`
}

type Variation struct {
	ID        uuid.UUID     `json:"id"`
	TempC     float64       `json:"tempC"`
	Seconds   int           `json:"seconds"`
	Computed  bool          `json:"computed"`
	Published PublishedTime `json:"published"`
}

type Combination struct {
	ID                     uuid.UUID   `json:"id"`
	OwnerID                *uuid.UUID  `json:"ownerId"`
	Source                 string      `json:"source"`
	Film                   string      `json:"film"`
	Manufacturer           string      `json:"manufacturer"`
	Format                 string      `json:"format"`
	ApplicableFormats      []string    `json:"applicableFormats,omitzero"`
	Ei                     int         `json:"ei"`
	Developer              string      `json:"developer"`
	Dilution               string      `json:"dilution"`
	Process                string      `json:"process"`
	BaseSeconds            int         `json:"baseSeconds"`
	BaseTempC              float64     `json:"baseTempC"`
	TemperatureCompensated bool        `json:"temperatureCompensated"`
	AgitationSchemeID      uuid.UUID   `json:"agitationSchemeId"`
	Notes                  string      `json:"notes"`
	Variations             []Variation `json:"variations"`
	Steps                  []Step      `json:"steps"`
	Shared                 bool        `json:"shared"`
	RatingAvg              float64     `json:"ratingAvg"`
	RatingCount            int         `json:"ratingCount"`
	UseCount               int         `json:"useCount"`
	UpdatedAt              time.Time   `json:"updatedAt"`
	Deleted                bool        `json:"deleted"`
	Publication            Publication `json:"publication"`
}
