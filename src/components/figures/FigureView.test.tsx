import { render, screen } from '@testing-library/react-native';

import { FigureView } from './FigureView';

function renderFigure(figure) {
  const emptyFigure = { title: 'Travel', chart: null, table: null, process: null, drawing: null };
  render(<FigureView figure={{ ...emptyFigure, ...figure }} />);
}

test.each(['bar', 'line', 'pie'])("a %s chart's text equivalent has every value", (kind) => {
  const series = [{ name: '2004', values: [55, 20.5] }];

  renderFigure({ kind, chart: { unit: '%', categories: ['Car', 'Bus'], series } });

  expect(screen.getByRole('img', { name: '2004: Car 55, Bus 20.5' })).toBeOnTheScreen();
});

test("a table's blank is read with its column and question number", () => {
  renderFigure({ kind: 'table', table: { columns: ['Date'], rows: [['{3} March']] } });

  expect(screen.getByLabelText('Date: blank for question 3 March')).toHaveTextContent(
    '(3) ___ March',
  );
});

test('a cyclic process says that it returns to its first step', () => {
  renderFigure({ kind: 'process', process: { steps: ['Sort', 'Melt'], isCycle: true } });

  expect(screen.getByText('Back to the first step')).toBeOnTheScreen();
});

test("a drawing's text equivalent is its description", () => {
  renderFigure({ kind: 'drawing', drawing: { description: 'A is north of B.', shapes: [] } });

  expect(screen.getByRole('img', { name: 'A is north of B.' })).toBeOnTheScreen();
});
