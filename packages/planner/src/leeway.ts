import type { Job, Work } from './menu.ts';

export const SPARE_MIN = 5;
/** Work that can be done this long before it has to be counts as work that keeps. */
export const KEEPS_MIN = 30;
const RUSH = { slackMin: 10, leadMin: 30 };

/** The shortest and the longest time from a job's start to the end of its dish. */
export interface Lead {
  least: number;
  most: number;
}

export function leadsOf({ jobs, links }: Work): Map<Job, Lead> {
  const leads = new Map<Job, Lead>();
  for (const job of [...jobs].reverse()) {
    const next = links
      .filter(({ from }) => from === job)
      .map(({ to, maxWaitMin }) => {
        const { least = 0, most = 0 } = leads.get(to) ?? {};
        return { least, most: most + maxWaitMin };
      });
    const least = Math.max(0, ...next.map((lead) => lead.least));
    const most = next.length > 0 ? Math.min(...next.map((lead) => lead.most)) : 0;
    leads.set(job, { least: least + job.durationMin, most: most + job.durationMin });
  }
  return leads;
}

export interface Phases {
  /** Last-minute work: it cannot be done ahead. */
  rush: Job[];
  /** Hands-on work that can be finished `keepsMin` before the first sitting needs it. */
  ahead: Job[];
}

export function phasesOf(work: Work, sittings: number[], keepsMin: number): Phases {
  const leads = leadsOf(work);
  const phases: Phases = { rush: [], ahead: [] };
  const followsRush = new Set<Job>();
  for (const job of work.jobs.filter(({ fact }) => !fact)) {
    const { least = 0, most = 0 } = leads.get(job) ?? {};
    const afterFirstSitting = (sittings[job.sitting] ?? 0) - (sittings[0] ?? 0);
    if (work.links.some(({ from, to }) => to === job && followsRush.has(from))) followsRush.add(job);
    if (job.serves || (most - least <= RUSH.slackMin && least <= RUSH.leadMin)) {
      phases.rush.push(job);
      followsRush.add(job);
    } else if (job.handsMin > 0 && !followsRush.has(job) && most - least >= keepsMin + afterFirstSitting) {
      phases.ahead.push(job);
    }
  }
  return phases;
}
