import { z } from 'zod';

import { describeIssue } from './utils/describeIssue';

// `jitless` avoids `eval`, which the Content-Security-Policy forbids.
z.config({ jitless: true, customError: describeIssue });
