package search

import "wetside/server/api"

// ProductKeys maps the name key of each spelling of a catalogue film or
// developer to the key of its catalogue name. It mirrors the app's findProduct.
type ProductKeys map[string]string

// BuildFilterKey returns one key for "HP5", "HP5 Plus" and "Ilford HP5+". A name
// outside the catalogue keeps its name key.
func (k ProductKeys) BuildFilterKey(name string) string {
	nameKey := BuildNameKey(name)
	if productKey, isKnown := k[nameKey]; isKnown {
		return productKey
	}
	return nameKey
}

// buildProductKeys adds names first, because a name may also be another
// product's alias.
func buildProductKeys(reference api.CatalogueReference) (films, developers ProductKeys) {
	films, developers = ProductKeys{}, ProductKeys{}
	for _, film := range reference.Films {
		films.addSpellings(film.Name, film.Manufacturer, film.Name)
	}
	for _, film := range reference.Films {
		films.addSpellings(film.Name, film.Manufacturer, film.Aliases...)
	}
	for _, developer := range reference.Developers {
		developers.addSpellings(developer.Name, developer.Manufacturer, developer.Name)
	}
	for _, developer := range reference.Developers {
		developers.addSpellings(developer.Name, developer.Manufacturer, developer.Aliases...)
	}
	return films, developers
}

// addSpellings adds each spelling with and without manufacturer, unless another
// product has it.
func (k ProductKeys) addSpellings(name, manufacturer string, spellings ...string) {
	for _, spelling := range spellings {
		for _, key := range []string{BuildNameKey(spelling), BuildNameKey(manufacturer + spelling)} {
			if _, isTaken := k[key]; !isTaken {
				k[key] = BuildNameKey(name)
			}
		}
	}
}
