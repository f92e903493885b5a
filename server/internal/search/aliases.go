package search

import (
	"slices"
	"sync"

	"wetside/server/internal/catalogue/importer"
)

// Aliases holds the other names of the catalogue's films and developers.
type Aliases struct {
	FilmKeys, DeveloperKeys ProductKeys
	films, developers       aliasTable
}

// LoadAliases reads the embedded catalogue on its first call.
var LoadAliases = sync.OnceValues(func() (Aliases, error) {
	snapshot, err := importer.BuildEmbeddedSnapshot()
	aliases := Aliases{films: aliasTable{}, developers: aliasTable{}}
	aliases.FilmKeys, aliases.DeveloperKeys = buildProductKeys(snapshot.Reference)
	for _, film := range snapshot.Reference.Films {
		aliases.films.addProduct(film.Name, film.Aliases)
	}
	for _, developer := range snapshot.Reference.Developers {
		aliases.developers.addProduct(developer.Name, developer.Aliases)
	}
	return aliases, err
})

// ListNames returns the other names of film and developer, with repeats.
func (a Aliases) ListNames(film, developer string) []string {
	return slices.Concat(a.films[BuildNameKey(film)], a.developers[BuildNameKey(developer)])
}

// aliasTable maps the key of a name or an alias to the names that it also has.
type aliasTable map[string][]string

// addProduct maps name to its aliases, and each alias to name.
func (t aliasTable) addProduct(name string, aliases []string) {
	nameKey := BuildNameKey(name)
	t[nameKey] = append(t[nameKey], aliases...)
	for _, alias := range aliases {
		aliasKey := BuildNameKey(alias)
		t[aliasKey] = append(t[aliasKey], name)
	}
}
