// Package catalog searches an embedded table of foods and dishes.
//
// Nutrients come from the U.S. Department of Agriculture, Agricultural Research Service, National
// Nutrient Database for Standard Reference, Release 28 (public domain). Everyday names, their
// portions and the recipes are model-labelled. See docs/food-catalog.md.
package catalog

import (
	_ "embed"
	"sync"
)

var (
	//go:embed data/usda.tsv.gz
	compressedTable []byte
	//go:embed data/foods.txt
	foodsText string
	//go:embed data/dishes.txt
	dishesText string
)

// Catalog is immutable and safe for concurrent use.
type Catalog struct {
	// rows is ordered by NDB number.
	rows          []tableRow
	everydayFoods []everydayFood
	foodsByName   map[string]*Food
	index         *index
}

// Load returns the embedded catalog, which is parsed and indexed on the first call.
func Load() (*Catalog, error) {
	return loadOnce()
}

var loadOnce = sync.OnceValues(func() (*Catalog, error) {
	return parseCatalog(compressedTable, foodsText, dishesText)
})

func parseCatalog(table []byte, foods, dishes string) (*Catalog, error) {
	rows, err := parseTable(table)
	if err != nil {
		return nil, err
	}
	catalog := &Catalog{rows: rows, foodsByName: map[string]*Food{}}
	if err := catalog.addEverydayFoods("foods.txt", foods, catalog.parseTableFood); err != nil {
		return nil, err
	}
	if err := catalog.addEverydayFoods("dishes.txt", dishes, catalog.parseDish); err != nil {
		return nil, err
	}
	catalog.index = buildIndex(catalog.everydayFoods, catalog.rows)
	return catalog, nil
}

// LookUp returns the everyday food or dish that has a name with exactly these terms.
func (c *Catalog) LookUp(terms []string) (*Food, bool) {
	food, isFound := c.foodsByName[joinTerms(terms)]
	return food, isFound
}
