// Package chatstats computes the relationship card from a chat's messages.
package chatstats

import (
	"fmt"
	"slices"
	"time"

	"lammah/internal/model"
)

const (
	conversationGap = 6 * time.Hour
	maxReplyGap     = 24 * time.Hour
	minMedianReply  = time.Minute
)

type sideTotals struct {
	messageCount    int
	initiationCount int
	replyGaps       []time.Duration
}

// ComputeCard returns the statistics of messages, which must not be empty.
func ComputeCard(messages []model.ChatMessage) (model.RelationshipCard, error) {
	me, them, err := computeTotals(messages)
	if err != nil {
		return model.RelationshipCard{}, err
	}
	medianMe, medianThem := computeMedian(me.replyGaps), computeMedian(them.replyGaps)
	fasterSide := findFasterSide(medianMe, medianThem)
	verdict := decideVerdict(me.messageCount, them.messageCount, fasterSide)
	return model.RelationshipCard{
		ShareMe:            float64(me.messageCount) / float64(len(messages)),
		ShareThem:          float64(them.messageCount) / float64(len(messages)),
		MedianReplyMinMe:   toMinutes(medianMe),
		MedianReplyMinThem: toMinutes(medianThem),
		InitiationsMe:      me.initiationCount,
		InitiationsThem:    them.initiationCount,
		MoreInterested:     verdict,
		HasMixedSignals:    fasterSide != model.VerdictEven && fasterSide != verdict,
	}, nil
}

func computeTotals(messages []model.ChatMessage) (me, them sideTotals, err error) {
	var previousSentAt time.Time
	for index, message := range messages {
		sentAt, err := time.Parse(model.LocalDateTimeLayout, message.SentAt)
		if err != nil {
			return me, them, fmt.Errorf("compute card: sentAt of message %d is invalid", index)
		}
		side := &them
		if message.Author == model.AuthorMe {
			side = &me
		}
		gap := sentAt.Sub(previousSentAt)
		side.messageCount++
		if index == 0 || gap >= conversationGap {
			side.initiationCount++
		}
		if index > 0 && message.Author != messages[index-1].Author && gap >= 0 && gap < maxReplyGap {
			side.replyGaps = append(side.replyGaps, gap)
		}
		previousSentAt = sentAt
	}
	return me, them, nil
}

func computeMedian(gaps []time.Duration) *time.Duration {
	if len(gaps) == 0 {
		return nil
	}
	slices.Sort(gaps)
	return new((gaps[(len(gaps)-1)/2] + gaps[len(gaps)/2]) / 2)
}

func toMinutes(duration *time.Duration) *float64 {
	if duration == nil {
		return nil
	}
	return new(duration.Minutes())
}

// findFasterSide names a side when the reply ratio is 1.5 or more. Integer arithmetic keeps the
// boundary exact.
func findFasterSide(medianMe, medianThem *time.Duration) model.Verdict {
	if medianMe == nil || medianThem == nil {
		return model.VerdictEven
	}
	me, them := max(*medianMe, minMedianReply), max(*medianThem, minMedianReply)
	switch {
	case 2*them >= 3*me:
		return model.VerdictMe
	case 2*me >= 3*them:
		return model.VerdictThem
	default:
		return model.VerdictEven
	}
}

func decideVerdict(countMe, countThem int, fasterSide model.Verdict) model.Verdict {
	countDifference := max(countMe, countThem) - min(countMe, countThem)
	sharesDifferByUnderATenth := 10*countDifference < countMe+countThem
	switch {
	case countMe == countThem:
		return fasterSide
	case sharesDifferByUnderATenth && fasterSide == model.VerdictEven:
		return model.VerdictEven
	case countMe > countThem:
		return model.VerdictMe
	default:
		return model.VerdictThem
	}
}
