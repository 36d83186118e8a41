import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{contract,server,admin}/src/**/*.test.ts',
            'dev/{bench,launcher,mailbox,render}/**/*.test.ts',
          ],
        },
      },
    ],
  },
});
