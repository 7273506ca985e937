import type { quiz as english } from '../en/quiz';
import type { Translation } from '../Translation';

export const quiz: Translation<typeof english> = {
  title: 'Quiz',
  bestScore: 'Meilleur score',
  scoreLabel: '{{label}}\u00A0: {{score}} sur {{total}}',
  start: {
    heading: 'Incollable sur le métro\u00A0?',
    introduction:
      'Dix questions sur ses stations fantômes, ses noms insolites, son art et ses films.',
    noBestScore: 'Terminez une partie pour l’établir',
    lastRound: 'Dernière partie',
    inProgress: 'Partie en cours',
    answeredCount: 'Réponses\u00A0: {{answered}} sur {{total}}',
    outdated:
      'Les questions ont été mises à jour, ce qui a mis fin à votre partie. Votre meilleur score est conservé.',
    start: 'Commencer le quiz',
    resume: 'Reprendre',
    restart: 'Nouvelle partie',
  },
  question: {
    progress: 'Question {{number}} sur {{total}}',
    correct: 'Bonne réponse\u00A0!',
    incorrect: 'Eh non\u00A0!',
    correctChoice: '{{choice}}, bonne réponse',
    incorrectChoice: '{{choice}}, votre réponse, incorrecte',
    answer: 'Réponse\u00A0: {{choice}}',
    next: 'Question suivante',
    finish: 'Voir le résultat',
  },
  result: {
    title: 'Résultat',
    score: 'Score',
    newBest: 'Nouveau record\u00A0!',
    review: 'Vos réponses',
    playAgain: 'Rejouer',
    backToMap: 'Retour à la carte',
  },
  tiers: {
    low: {
      title: 'Perdu à Châtelet',
      message: 'Cela arrive aussi aux Parisiens. La prochaine rame approche.',
    },
    medium: { title: 'Touriste du week-end', message: 'Vous commencez à trouver vos repères.' },
    high: {
      title: 'As de la correspondance',
      message: 'Vous savez quelle porte s’ouvre face à la sortie.',
    },
    veryHigh: {
      title: 'Chef de station',
      message: 'Les tunnels n’ont presque plus de secrets pour vous.',
    },
    perfect: { title: 'Légende du métro', message: 'Terminus, sans avoir manqué un seul arrêt.' },
  },
};
