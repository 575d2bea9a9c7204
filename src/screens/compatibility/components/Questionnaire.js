import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import FadeIn from "../../../components/FadeIn";
import FieldError from "../../../components/FieldError";
import Footnote from "../../../components/Footnote";
import OptionCard from "../../../components/OptionCard";
import Pill from "../../../components/Pill";
import Screen from "../../../components/Screen";
import ScreenHeader from "../../../components/ScreenHeader";
import SectionLabel from "../../../components/SectionLabel";
import StepIndicator from "../../../components/StepIndicator";
import { useErrorText } from "../../../hooks/useErrorText";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing, typography } from "../../../theme";
import { listQuestions, TOPIC_ICONS } from "../questionnaires";

const ANSWER_VALUES = [5, 4, 3, 2, 1];
const MIN_TALL_SCREEN_HEIGHT = 800;

/** One question a page. `progress` is from useAnswerProgress, and `onSubmit` starts `mutation`. */
const Questionnaire = ({ context, progress, mutation, onSubmit }) => {
  const t = useTranslate();
  const getErrorText = useErrorText();
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const { questionIndex, answers, selectAnswer, openQuestion } = progress;
  const questions = listQuestions(context);
  const { topic, statementKey } = questions[questionIndex];
  const statement = t(statementKey);
  const isLastQuestion = questionIndex === questions.length - 1;

  useEffect(() => AccessibilityInfo.announceForAccessibility(statement), [statement]);

  const header = (
    <ScreenHeader title={t(`compatibility.contexts.${context}.title`)}>
      <Pill
        label={t("compatibility.question.position", {
          number: questionIndex + 1,
          total: questions.length,
        })}
      />
    </ScreenHeader>
  );

  const footer = (
    <>
      {isLastQuestion && mutation.isError && <FieldError text={getErrorText(mutation.error)} />}
      <View style={layout.tileRow}>
        {questionIndex > 0 && (
          <Button
            variant="secondary"
            label={t("compatibility.question.previous")}
            isDisabled={mutation.isPending}
            onPress={() => openQuestion(questionIndex - 1)}
          />
        )}
        <Button
          label={t(`compatibility.question.${isLastQuestion ? "submit" : "next"}`)}
          isDisabled={!answers[questionIndex]}
          isLoading={mutation.isPending}
          onPress={isLastQuestion ? onSubmit : () => openQuestion(questionIndex + 1)}
          style={layout.fill}
        />
      </View>
    </>
  );

  // The key starts each question at the top of the scroll view.
  return (
    <Screen key={questionIndex} header={header} footer={footer}>
      <StepIndicator stepNumber={questionIndex + 1} stepCount={questions.length} />
      <FadeIn style={[layout.tightColumn, isTallScreen && styles.tallQuestion]}>
        <SectionLabel
          icon={TOPIC_ICONS[topic]}
          label={t(`questionnaires.${context}.${topic}.name`)}
          color={colors.rose}
        />
        <AppText role="heading" variant="heading" style={isTallScreen && styles.tallStatement}>
          {statement}
        </AppText>
      </FadeIn>
      <View
        role="radiogroup"
        aria-label={statement}
        style={{ gap: isTallScreen ? spacing.sm : spacing.xs }}
      >
        {ANSWER_VALUES.map((value) => (
          <OptionCard
            key={value}
            title={t(`compatibility.question.answers.${value}`)}
            isSelected={answers[questionIndex] === value}
            onPress={() => !mutation.isPending && selectAnswer(value)}
          />
        ))}
      </View>
      <View style={styles.privacy}>
        <Footnote isCentered icon={EyeOff} text={t("compatibility.question.privacy")} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The height fits three lines, so the answers stay under the thumb from one question to the next.
  tallQuestion: { minHeight: 162, paddingTop: spacing.md },
  tallStatement: { ...typography.title, fontSize: 25, lineHeight: 40 },
  privacy: { marginTop: "auto", marginBottom: -spacing.xxl },
});

export default Questionnaire;
