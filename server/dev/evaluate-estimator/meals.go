package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"strings"

	"mealjot/server/internal/catalog"
)

type labelledMeal struct {
	description string
	expected    catalog.Nutrients
}

// readMeals reads the whole file first, so that a bad row is found before any paid request.
func readMeals(path string) ([]labelledMeal, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("%w (with `go -C server`, a relative path starts in server/)", err)
	}
	var meals []labelledMeal
	for lineIndex, line := range bytes.Split(bytes.TrimPrefix(content, []byte("\uFEFF")), []byte("\n")) {
		if len(bytes.TrimSpace(line)) == 0 {
			continue
		}
		meal, err := parseMeal(line)
		if err != nil {
			return nil, fmt.Errorf("%s:%d: %w", path, lineIndex+1, err)
		}
		meals = append(meals, meal)
	}
	if len(meals) == 0 {
		return nil, fmt.Errorf("%s has no rows", path)
	}
	return meals, nil
}

func parseMeal(line []byte) (labelledMeal, error) {
	var row struct {
		Description                  string
		Kcal, ProteinG, CarbsG, FatG *float64
	}
	if err := json.Unmarshal(line, &row); err != nil {
		return labelledMeal{}, err
	}
	if strings.TrimSpace(row.Description) == "" {
		return labelledMeal{}, errors.New("description is missing or blank")
	}
	fieldNames := []string{"kcal", "proteinG", "carbsG", "fatG"}
	for index, value := range []*float64{row.Kcal, row.ProteinG, row.CarbsG, row.FatG} {
		if value == nil || *value < 0 {
			return labelledMeal{}, fmt.Errorf("%s is missing or negative", fieldNames[index])
		}
	}
	expected := catalog.Nutrients{Kcal: *row.Kcal, ProteinG: *row.ProteinG, CarbsG: *row.CarbsG, FatG: *row.FatG}
	return labelledMeal{description: row.Description, expected: expected}, nil
}
