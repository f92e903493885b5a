// Package combination stores combinations and agitation schemes, and converts
// them to and from the API's types. Sync, the community and the catalogue all
// build on it.
package combination

import (
	"time"

	"github.com/google/uuid"

	"wetside/server/api"
)

// Version holds what sync needs to know about a combination or a scheme.
type Version struct {
	ID uuid.UUID
	// OwnerID is nil in the catalogue.
	OwnerID *uuid.UUID
	// UpdatedAt is the time of the user's edit, and decides conflicts.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	Deleted   bool
	// Revision orders the changes of one owner; see package revision.
	Revision int64
}

// IsOwnedBy reports whether userID is the owner.
func (v Version) IsOwnedBy(userID uuid.UUID) bool {
	return v.OwnerID != nil && *v.OwnerID == userID
}

// IsCatalogue reports whether the row belongs to the catalogue.
func (v Version) IsCatalogue() bool { return v.OwnerID == nil }

// Record is a row of the table combinations.
type Record struct {
	Version
	Film                   string
	Manufacturer           string
	Format                 api.FilmFormat
	ApplicableFormats      []api.FilmFormat `gorm:"serializer:json"`
	EI                     int
	Developer              string
	Dilution               string
	Process                api.Process
	BaseSeconds            int
	BaseTempC              float64
	TemperatureCompensated bool
	AgitationSchemeID      uuid.UUID
	Notes                  string
	Publication            *api.Publication `gorm:"serializer:json"`

	// Save never writes the community's columns.
	Shared         bool       `gorm:"->"`
	FirstSharedAt  *time.Time `gorm:"->"`
	Hidden         bool       `gorm:"->"`
	RatingSum      int        `gorm:"->"`
	RatingCount    int        `gorm:"->"`
	UseCount       int        `gorm:"->"`
	WeightedRating int64      `gorm:"->"`

	Variations []Variation `gorm:"foreignKey:CombinationID"`
	Steps      []Step      `gorm:"foreignKey:CombinationID"`
	Photos     []Photo     `gorm:"foreignKey:CombinationID"`
	Owner      *Author
}

// TableName implements GORM's Tabler.
func (Record) TableName() string { return "combinations" }

// IsPublic reports whether anyone may read the record.
func (r Record) IsPublic() bool {
	return r.Shared || (r.IsCatalogue() && !r.Deleted)
}

// IsVisibleTo reports whether viewerID may read the record.
func (r Record) IsVisibleTo(viewerID uuid.UUID) bool {
	return r.IsPublic() || (r.IsOwnedBy(viewerID) && !r.Deleted)
}

// ComputeRatingAverage returns the mean of the votes, or 0 without any.
func (r Record) ComputeRatingAverage() float64 {
	if r.RatingCount == 0 {
		return 0
	}
	return float64(r.RatingSum) / float64(r.RatingCount)
}

// ListSchemeIDs returns the schemes that the record references, with repeats.
func (r Record) ListSchemeIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range r.mapSchemeReferences() {
		ids = append(ids, id)
	}
	return ids
}

// Variation is the develop time at another temperature.
type Variation struct {
	CombinationID uuid.UUID `gorm:"primaryKey"`
	ID            uuid.UUID `gorm:"primaryKey"`
	// Position keeps the order of the list. Save sets it.
	Position  int
	TempC     float64
	Seconds   int
	Computed  bool
	Published *api.PublishedTime `gorm:"serializer:json"`
}

// Step is one bath or wash.
type Step struct {
	CombinationID uuid.UUID `gorm:"primaryKey"`
	ID            uuid.UUID `gorm:"primaryKey"`
	// Position is the API's one-based order.
	Position          int
	Name              string
	Kind              api.StepKind
	Seconds           int
	UseAgitation      bool
	AgitationSchemeID *uuid.UUID
	TempC             *float64
	TempCMax          *float64
	Note              *string
}

// Photo is a sample photo. Package photo writes it and owns its objects.
type Photo struct {
	ID            uuid.UUID
	CombinationID uuid.UUID
	Status        api.PhotoStatus
	Width         int
	Height        int
	CreatedAt     time.Time
}

// Author is the public part of a user.
type Author struct {
	ID          uuid.UUID
	DisplayName string
}

// TableName implements GORM's Tabler.
func (Author) TableName() string { return "users" }

// Scheme is a row of the table agitation_schemes.
type Scheme struct {
	Version
	// Slug is set on the catalogue's schemes.
	Slug            *string
	Name            string
	InitialSeconds  int
	IntervalSeconds int
	AgitateSeconds  int
	CustomEvents    []api.AgitationEvent `gorm:"serializer:json"`
	InversionCount  *int
}

// TableName implements GORM's Tabler.
func (Scheme) TableName() string { return "agitation_schemes" }
