// Package sample generates a realistic journal for development.
package sample

import (
	"math"
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/google/uuid"

	"mealjot/server/internal/openapi"
)

const (
	dayCount = 8 * 7
	// Real journals have gaps.
	unloggedDayInterval = 17
	startWeightKg       = 74.6
	dailyWeightLossKg   = 0.04
)

var (
	// The namespace that openapi.yaml gives for the IDs of weights.
	idNamespace = uuid.MustParse("6f1d3c52-8a47-4b9e-9c35-2e7b5d0a41f8")
	// Earlier than any edit, so that loading the journal again undoes none.
	updatedAt   = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)
	singletonID = openapi.SingletonID(uuid.Nil.String())
)

// Journal is the body of a push.
type Journal struct {
	DeviceID    string                `json:"deviceId"`
	Meals       []openapi.Meal        `json:"meals"`
	Favorites   []openapi.Favorite    `json:"favorites"`
	Weights     []openapi.WeightEntry `json:"weights"`
	Targets     []openapi.Targets     `json:"targets"`
	Profiles    []openapi.Profile     `json:"profiles"`
	Preferences []openapi.Preferences `json:"preferences"`
	Consents    []openapi.Consent     `json:"consents"`
}

// BuildJournal returns eight weeks that end on the date of today, in its time zone, with today's
// dinner still to log. A date always gets the same meals and IDs.
func BuildJournal(today time.Time) Journal {
	journal := Journal{
		DeviceID:  "sample-journal",
		Favorites: buildFavorites(today.AddDate(0, 0, -dayCount)),
		Targets: []openapi.Targets{{
			ID: singletonID, UpdatedAt: updatedAt, Source: openapi.TargetsSourceManual,
			Kcal: new(2100), ProteinG: new(120), CarbsG: new(245), FatG: new(70),
		}},
		Profiles: []openapi.Profile{{
			ID: singletonID, UpdatedAt: updatedAt,
			Sex: new(openapi.ProfileSexFemale), HeightCm: new(172.0), Activity: new(openapi.ProfileActivityModerate),
		}},
		Preferences: []openapi.Preferences{{
			ID: singletonID, UpdatedAt: updatedAt, DisclaimerAcceptedAt: &updatedAt, ReminderTime: "20:00",
			Units: openapi.PreferencesUnitsMetric, Appearance: openapi.PreferencesAppearanceSystem,
		}},
		Consents: []openapi.Consent{{ID: singletonID, UpdatedAt: updatedAt, AiProcessingAllowed: true}},
	}
	for daysAgo := range dayCount {
		date := time.Date(today.Year(), today.Month(), today.Day()-daysAgo, 0, 0, 0, 0, time.UTC)
		random := rand.New(rand.NewPCG(uint64(date.Unix()), 0))
		for _, slot := range mealSlots {
			if isLogged(daysAgo, slot.mealType) {
				journal.Meals = append(journal.Meals, buildMeal(date, today.Location(), slot, random))
			}
		}
		if daysAgo%2 == 0 {
			journal.Weights = append(journal.Weights, buildWeight(date, dayCount-daysAgo, random))
		}
	}
	return journal
}

func isLogged(daysAgo int, mealType openapi.MealType) bool {
	switch {
	case daysAgo == 0:
		return mealType != openapi.MealTypeDinner
	case daysAgo%unloggedDayInterval == 0:
		return false
	default:
		return mealType != openapi.MealTypeSnack || daysAgo%4 != 0
	}
}

func buildMeal(date time.Time, location *time.Location, slot mealSlot, random *rand.Rand) openapi.Meal {
	// The smaller of two draws biases the choice toward the first dishes.
	dish := slot.dishes[min(random.IntN(len(slot.dishes)), random.IntN(len(slot.dishes)+2))]
	eatenAt := time.Date(date.Year(), date.Month(), date.Day(), slot.hour, 5*random.IntN(12), 0, 0, location)
	_, offsetSeconds := eatenAt.Zone()
	id := deriveID(date.Format(time.DateOnly) + string(slot.mealType))
	meal := openapi.Meal{
		ID:               id,
		EatenAt:          eatenAt,
		LocalDate:        openapi.LocalDate{Time: date},
		UtcOffsetMinutes: offsetSeconds / 60,
		MealType:         slot.mealType,
		SourceText:       dish.sourceText,
		InputMode:        openapi.InputModeText,
		Items:            buildItems(id, dish),
		UpdatedAt:        updatedAt,
	}
	if dish.favoriteName != "" {
		meal.InputMode, meal.FavoriteID = openapi.InputModeFavorite, new(deriveID(dish.favoriteName))
	}
	return meal
}

func buildFavorites(createdAt time.Time) []openapi.Favorite {
	var favorites []openapi.Favorite
	for _, slot := range mealSlots {
		for _, dish := range slot.dishes {
			if dish.favoriteName != "" {
				id := deriveID(dish.favoriteName)
				favorites = append(favorites, openapi.Favorite{
					ID: id, Name: dish.favoriteName, Items: buildItems(id, dish), CreatedAt: createdAt, UpdatedAt: updatedAt,
				})
			}
		}
	}
	return favorites
}

func buildItems(parentID uuid.UUID, dish dish) []openapi.MealItem {
	items := make([]openapi.MealItem, len(dish.foods))
	for index, food := range dish.foods {
		items[index] = openapi.MealItem{
			ID:   deriveID(parentID.String() + strconv.Itoa(index)),
			Name: food.name, PortionText: food.portionText, Grams: &food.grams,
			Kcal: food.kcal, ProteinG: food.proteinG, CarbsG: food.carbsG, FatG: food.fatG,
		}
	}
	return items
}

func buildWeight(date time.Time, elapsedDays int, random *rand.Rand) openapi.WeightEntry {
	kg := startWeightKg - dailyWeightLossKg*float64(elapsedDays) + 0.2*random.NormFloat64()
	return openapi.WeightEntry{
		ID:        deriveID(date.Format(time.DateOnly)),
		Date:      openapi.LocalDate{Time: date},
		Kg:        math.Round(kg*10) / 10,
		UpdatedAt: updatedAt,
	}
}

func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(name))
}
