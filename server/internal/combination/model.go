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

	// SelectWithChildren reads these from other tables.
	Variations Children[Variation] `gorm:"->;type:json"`
	Steps      Children[Step]      `gorm:"->;type:json"`
	Photos     Children[Photo]     `gorm:"->;type:json"`
	AuthorName *string             `gorm:"->"`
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

// Variation is the develop time at another temperature. The JSON names of a
// child are those of its columns.
type Variation struct {
	CombinationID uuid.UUID `json:"-"`
	ID            uuid.UUID `json:"id"`
	// Position keeps the order of the list. Save sets it.
	Position  int                `json:"position"`
	TempC     float64            `json:"temp_c"`
	Seconds   int                `json:"seconds"`
	Computed  bool               `json:"computed"`
	Published *api.PublishedTime `json:"published" gorm:"serializer:json"`
}

// Step is one bath or wash.
type Step struct {
	CombinationID uuid.UUID `json:"-"`
	ID            uuid.UUID `json:"id"`
	// Position is the API's one-based order.
	Position          int          `json:"position"`
	Name              string       `json:"name"`
	Kind              api.StepKind `json:"kind"`
	Seconds           int          `json:"seconds"`
	UseAgitation      bool         `json:"use_agitation"`
	AgitationSchemeID *uuid.UUID   `json:"agitation_scheme_id"`
	TempC             *float64     `json:"temp_c"`
	TempCMax          *float64     `json:"temp_c_max"`
	Note              *string      `json:"note"`
}

// Photo is a sample photo. Package photo writes it and owns its objects.
type Photo struct {
	ID            uuid.UUID       `json:"id"`
	CombinationID uuid.UUID       `json:"-"`
	Status        api.PhotoStatus `json:"status"`
	Width         int             `json:"width"`
	Height        int             `json:"height"`
	CreatedAt     time.Time       `json:"-"`
}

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
