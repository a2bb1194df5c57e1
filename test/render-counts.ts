import { screen } from '@testing-library/react-native';

/**
 * Runs steps in order, and returns by component name in how many of them that component started a
 * render. A component has rendered if it gave its child a new props object.
 */
export async function countRenders(steps: (() => unknown)[]) {
  const counts = {};
  for (const runStep of steps) {
    const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map((node) => node.props));
    await runStep();
    const outermostChanges = screen.UNSAFE_root.findAll((node) => !previousProps.has(node.props), {
      deep: false,
    });
    for (const name of new Set(outermostChanges.map((node) => node.parent.type.name))) {
      counts[name] = (counts[name] ?? 0) + 1;
    }
  }
  return counts;
}
