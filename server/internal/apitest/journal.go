package apitest

import (
	"maps"
	"net/url"
	"time"

	"github.com/google/uuid"

	"mealjot/server/internal/journal"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/testdb"
)

// Object is a JSON object. Its numbers are float64, so that it equals its decoded copy.
type Object map[string]any

// With returns a copy in which name has value.
func (o Object) With(name string, value any) Object {
	changed := maps.Clone(o)
	changed[name] = value
	return changed
}

// Without returns a copy that lacks name.
func (o Object) Without(name string) Object {
	changed := maps.Clone(o)
	delete(changed, name)
	return changed
}

// Changes maps the name of a record type to its records.
type Changes map[string][]Object

// Page is a decoded pull response.
type Page struct {
	Meals, Favorites, Weights, Targets, Profiles, Preferences, Consents []Object

	Cursor         string
	HasMore        bool
	RemainingCount int
	ServerTime     time.Time
}

// FormatTime returns the timestamp that lies offset after the test clock's start.
func FormatTime(offset time.Duration) string {
	return journal.FormatTimestamp(testdb.StartTime.Add(offset))
}

// BuildItem returns a valid meal item.
func BuildItem() Object {
	return Object{
		"id": uuid.NewString(), "name": "Scrambled eggs", "portionText": "2 large",
		"grams": 122.0, "kcal": 182.5, "proteinG": 12.2, "carbsG": 2.0, "fatG": 13.4,
	}
}

// BuildMeal returns a valid meal with a new ID, updated at the test clock's start.
func BuildMeal() Object {
	return Object{
		"id": uuid.NewString(), "eatenAt": FormatTime(0), "localDate": "2027-01-10", "utcOffsetMinutes": 0.0,
		"mealType": "breakfast", "sourceText": "two eggs", "inputMode": "text",
		"items": []any{map[string]any(BuildItem())}, "updatedAt": FormatTime(0),
	}
}

// BuildMeals returns mealCount distinct meals.
func BuildMeals(mealCount int) []Object {
	meals := make([]Object, mealCount)
	for index := range meals {
		meals[index] = BuildMeal()
	}
	return meals
}

// Push sends changes from the device deviceID, and requires status 200.
func (c *Client) Push(deviceID string, changes Changes) []openapi.PushResult {
	c.server.t.Helper()
	body := Object{"deviceId": deviceID}
	for name, records := range changes {
		body[name] = records
	}
	return Decode[openapi.PushResponse](c.Post("/sync", body)).Results
}

// PushMeals sends meals from a fixed device.
func (c *Client) PushMeals(meals ...Object) []openapi.PushResult {
	c.server.t.Helper()
	return c.Push("phone", Changes{"meals": meals})
}

// Pull returns the page after cursor, and requires status 200.
func (c *Client) Pull(cursor string) Page {
	c.server.t.Helper()
	return Decode[Page](c.Get("/sync?since=" + url.QueryEscape(cursor)))
}
