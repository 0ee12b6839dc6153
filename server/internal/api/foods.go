package api

import (
	"context"
	"fmt"

	"mealjot/server/internal/catalog"
	"mealjot/server/internal/openapi"
)

const maxFoodResultCount = 15

// SearchFoods handles GET /foods.
func (s *Server) SearchFoods(_ context.Context, request openapi.SearchFoodsRequestObject) (openapi.SearchFoodsResponseObject, error) {
	foodCatalog, err := catalog.Load()
	if err != nil {
		return nil, fmt.Errorf("load food catalog: %w", err)
	}
	found := foodCatalog.Search(request.Params.Query, maxFoodResultCount)
	foods := make([]openapi.Food, len(found))
	for index, food := range found {
		foods[index] = convertFood(food)
	}
	return openapi.SearchFoods200JSONResponse{Foods: foods}, nil
}

func convertFood(food *catalog.Food) openapi.Food {
	portions := make([]openapi.FoodPortion, len(food.Portions))
	for index, portion := range food.Portions {
		portions[index] = openapi.FoodPortion{Text: portion.String(), Grams: portion.Grams}
	}
	per100g := food.Per100g
	return openapi.Food{
		ID:             food.ID,
		Name:           food.Name,
		Per100G:        openapi.Nutrients{Kcal: per100g.Kcal, ProteinG: per100g.ProteinG, CarbsG: per100g.CarbsG, FatG: per100g.FatG},
		Portions:       portions,
		DefaultPortion: portions[0],
	}
}
