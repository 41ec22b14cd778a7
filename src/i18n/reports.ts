import { catalogue } from './catalogue';

export const reportStrings = catalogue(
  {
    learner: 'Learner',
    grade: 'Grade',
    emptyTitle: 'Nothing to report yet',
    emptyDetail: (name: string) => `Reports begin when ${name} finishes a session in this grade.`,
    accuracyByArea: 'Accuracy by area',
    noAnswers: 'no answers yet',
    notEnough: 'not enough practice yet',
    blankCount: (count: number) => `${count} left blank`,
    skills: 'Skills',
    skillsHelp: 'Right answers out of those given. Tap a skill to see an example.',
    strengths: 'Strengths',
    nextSteps: 'Next steps',
    needsAttempts: (count: number) => `A skill can appear here once it has ${count} answers.`,
    noStrengths: 'No skill stands out yet. Look again after a few more sessions.',
    noNextSteps: 'No skill needs extra work so far. Keep mixing all three areas.',
    recentSessions: 'Recent sessions',
    allSessions: 'See all sessions',
    progress: 'Progress',
    progressHelp:
      'Accuracy by week, on first tries only. Practice gets harder as answers improve, so read it beside the difficulty.',
    noTrend: (weeks: number, tries: number) =>
      `Too little practice to show a trend. It takes ${weeks} weeks with at least ${tries} first tries each.`,
    trendLabel: (area: string) => `${area}: accuracy by week. The figures follow in a table.`,
    weekColumn: 'Week of',
    correctColumn: 'Correct',
    difficultyColumn: 'Difficulty',
    difficultyValue: (mean: string) => `${mean} of 5`,
    weekLabel: (week: string, result: string, difficulty: string) =>
      `Week of ${week}. Right on first try: ${result}. Average difficulty: ${difficulty}.`,
  },
  {
    learner: 'Estudiante',
    grade: 'Grado',
    emptyTitle: 'Aún no hay informes',
    emptyDetail: (name) => `Los informes empiezan cuando ${name} termina una sesión en este grado.`,
    accuracyByArea: 'Aciertos por área',
    noAnswers: 'aún sin respuestas',
    notEnough: 'aún falta práctica',
    blankCount: (count) => `${count} en blanco`,
    skills: 'Habilidades',
    skillsHelp: 'Aciertos entre las respuestas dadas. Toca una habilidad para ver un ejemplo.',
    strengths: 'Fortalezas',
    nextSteps: 'Próximos pasos',
    needsAttempts: (count) => `Una habilidad puede aparecer aquí cuando tiene ${count} respuestas.`,
    noStrengths: 'Todavía no destaca ninguna habilidad. Vuelve después de unas sesiones más.',
    noNextSteps: 'Por ahora ninguna habilidad necesita refuerzo. Sigan combinando las tres áreas.',
    recentSessions: 'Sesiones recientes',
    allSessions: 'Ver el historial',
    progress: 'Progreso',
    progressHelp:
      'Aciertos por semana, solo en primeros intentos. La práctica se vuelve más difícil al mejorar, así que mira también la dificultad.',
    noTrend: (weeks, tries) =>
      `Falta práctica para mostrar una tendencia. Se necesitan ${weeks} semanas con al menos ${tries} primeros intentos cada una.`,
    trendLabel: (area) => `${area}: aciertos por semana. Las cifras siguen en una tabla.`,
    weekColumn: 'Semana',
    correctColumn: 'Aciertos',
    difficultyColumn: 'Dificultad',
    difficultyValue: (mean) => `${mean} de 5`,
    weekLabel: (week, result, difficulty) =>
      `Semana del ${week}. Aciertos al primer intento: ${result}. Dificultad promedio: ${difficulty}.`,
  }
);
