// Command evaluate measures the model that the LLM_* variables configure. It needs no database.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"

	"lammah/internal/config"
	"lammah/internal/evaluation"
	"lammah/internal/llm"
)

var safetyCasesPath = flag.String("safety-cases", "internal/safety/testdata/cases.jsonl", "path of the labelled safety cases")

func main() {
	flag.Parse()
	if err := printReport(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func printReport() error {
	modelConfig, err := config.LoadLLM(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	file, err := os.Open(*safetyCasesPath)
	if err != nil {
		return err
	}
	defer file.Close()
	safetyCases, err := evaluation.ReadLines[evaluation.SafetyCase](file)
	if err != nil {
		return fmt.Errorf("read %s: %w", *safetyCasesPath, err)
	}
	report, err := evaluation.EvaluateModel(context.Background(), llm.NewClient(modelConfig), safetyCases, modelConfig.Concurrency)
	if err != nil {
		return err
	}
	if report.ValidResponses.SampleCount == 0 {
		return fmt.Errorf("LLM_BASE_URL answered no scenario: %w", report.Errors[0])
	}
	fmt.Printf("Model: %s\n\n%s", modelConfig.Model, report)
	return nil
}
