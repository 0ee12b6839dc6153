// Command evaluate-estimator measures the configured estimator against labelled meals.
//
// It calls the AI service when AI_MODEL is set, and otherwise the stand-in. See docs/food-catalog.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"

	"github.com/caarlos0/env/v11"

	"mealjot/server/dev/standin"
	"mealjot/server/internal/config"
)

const usage = "usage: evaluate-estimator [-verbose] FILE (JSON Lines with description, kcal, proteinG, carbsG and fatG)"

func main() {
	isVerbose := flag.Bool("verbose", false, "also print the result of each meal")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := runEvaluation(ctx, flag.Args(), env.ToMap(os.Environ()), *isVerbose, os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runEvaluation(ctx context.Context, arguments []string, environment map[string]string, isVerbose bool, output io.Writer) error {
	if len(arguments) != 1 {
		return errors.New(usage)
	}
	meals, err := readMeals(arguments[0])
	if err != nil {
		return err
	}
	settings, err := env.ParseAsWithOptions[config.AI](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	estimator, err := standin.SelectEstimator(settings)
	if err != nil {
		return err
	}

	results := make([]result, 0, len(meals))
	for _, meal := range meals {
		current := estimateMeal(ctx, estimator, meal)
		if err := ctx.Err(); err != nil {
			return err
		}
		if isVerbose {
			fmt.Fprintln(output, current)
		}
		results = append(results, current)
	}
	_, err = fmt.Fprint(output, summarizeResults(results))
	return err
}
