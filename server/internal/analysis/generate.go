package analysis

import (
	"context"
	"time"

	"lammah/internal/safety"
)

// riskFlag is the safety field of a response.
type riskFlag struct {
	Risk safety.Risk `json:"risk"`
}

// generateValue calls the model and converts its response. convert reports faults to the parser.
func generateValue[Response, Value any](ctx context.Context, analyzer *Analyzer, call modelCall, convert func(*fieldParser, Response) Value) (Value, error) {
	return runAttempts(ctx, analyzer, call, func(parser *fieldParser, content string) (value Value) {
		var response Response
		if !parser.decodeContent(content, &response) {
			return value
		}
		return convert(parser, response)
	})
}

// generateAdvice is generateValue for a response that a support message can replace. It reads the
// risk flag first, so that a flagged response needs no other valid field.
func generateAdvice[Response, Value any](ctx context.Context, analyzer *Analyzer, call modelCall, convert func(*fieldParser, Response) Value) (Result[Value], error) {
	return runAttempts(ctx, analyzer, call, func(parser *fieldParser, content string) (result Result[Value]) {
		var flag riskFlag
		if !parser.decodeContent(content, &flag) {
			return result
		}
		if parser.parseRisk(flag.Risk) != safety.RiskNone {
			return Result[Value]{SupportRisk: flag.Risk}
		}
		var response Response
		if !parser.decodeContent(content, &response) {
			return result
		}
		return Result[Value]{Value: convert(parser, response)}
	})
}

// runAttempts gives an unusable response one more attempt, whose prompt names the fault.
func runAttempts[Value any](ctx context.Context, analyzer *Analyzer, call modelCall, parse func(*fieldParser, string) Value) (Value, error) {
	value, err := runAttempt(ctx, analyzer, call, parse)
	if outcome := ClassifyError(err); outcome == OutcomeInvalid || outcome == OutcomeNoEvidence {
		call.PreviousError = err
		return runAttempt(ctx, analyzer, call, parse)
	}
	return value, err
}

func runAttempt[Value any](ctx context.Context, analyzer *Analyzer, call modelCall, parse func(*fieldParser, string) Value) (value Value, err error) {
	request, err := call.buildRequest()
	if err != nil {
		return value, err
	}
	startedAt := time.Now()
	response, err := analyzer.languageModel.Complete(ctx, request)
	duration := time.Since(startedAt)
	var parser fieldParser
	if err == nil {
		value = parse(&parser, response.Content)
		err = parser.getError()
	}
	for _, observeAttempt := range analyzer.observers {
		observeAttempt(Attempt{
			PromptName:        call.Name,
			Outcome:           ClassifyError(err),
			Duration:          duration,
			InputTokenCount:   response.InputTokenCount,
			OutputTokenCount:  response.OutputTokenCount,
			QuoteCount:        parser.quoteCount,
			DroppedQuoteCount: parser.quoteCount - parser.verifiedQuoteCount,
		})
	}
	return value, err
}
