import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Screen } from '@/components/common/Screen';
import { QuestionPage } from '@/components/quiz/QuestionPage';
import { ResultPage } from '@/components/quiz/ResultPage';
import { StartPage } from '@/components/quiz/StartPage';
import { useMapStore, useQuizStore } from '@/hooks/useStores';
import type { Place } from '@/models/place';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Quiz and Quiz Result. The store selects the page, so a visit to another tab changes nothing. */
export function QuizScreen(): ReactElement {
  const { openMap } = useAppNavigation();
  const session = useQuizStore((state) => state.session);
  const questionIndex = useQuizStore((state) => state.questionIndex);
  const { overlay, showOverlay, clearOverlay } = useMapStore((state) => state);

  // The pin belongs to one question, so any way of returning to the quiz removes it.
  useFocusEffect(
    useLatestCallback(() => {
      if (overlay?.type === 'quiz') clearOverlay();
    }),
  );

  function showOnMap(place: Place): void {
    showOverlay({ type: 'quiz', place });
    openMap();
  }

  function renderPage(): ReactElement {
    if (session === null || questionIndex === null) return <StartPage />;
    if (questionIndex === session.questionIds.length) {
      return <ResultPage session={session} onShowOnMap={showOnMap} onBackToMap={openMap} />;
    }
    return (
      <QuestionPage
        key={questionIndex}
        session={session}
        questionIndex={questionIndex}
        onShowOnMap={showOnMap}
      />
    );
  }

  return <Screen>{renderPage()}</Screen>;
}
