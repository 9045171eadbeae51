const NUMBER = String.raw`(\d+(?:\.\d+)?%?|none)`;

/** How a SOURCES.md words each figure, before it or after it. `#` stands for the figure. */
const WORDINGS = {
  awakeMin: [String.raw`\bawake(?:Min)? #`],
  remMin: [String.raw`\brem(?:Min)? #`],
  lightMin: [String.raw`\blight(?:Min)? #`],
  deepMin: [String.raw`\bdeep(?:Min)? #`],
  asleepMin: ['(?:asleep|sleepMin) #'],
  efficiency: ['efficiency #'],
  segments: ['# (?:merged segments|after sorting)', 'rows, merged [^;]*, #'],
  gapSeconds: ['; gaps #'],
  hrv: ['HRV #', 'hrv_rmssd_ms(?:; value)? #'],
  rhr: ['RHR #', 'resting_hr_bpm(?:; value)? #'],
  energy: ['# active kcal'],
  durationMin: ['(?:durationMin|; min) #', ', # min,'],
  distanceKm: ['(?:distanceKm|; km) #', '# km'],
  avgHr: ['(?:avgHr|HR avg, max) #'],
  maxHr: [String.raw`(?:maxHr|HR avg, max \d+,) #`],
  kcal: ['; kcal #', '# kcal'],
  load: ['load #'],
};
export type Figure = keyof typeof WORDINGS;

/** What one table row under "Right values" says. */
export interface Statement {
  text: string;
  /** Absent where the row is about the folder as a whole. */
  file?: string;
  about: 'record' | 'timeline' | 'nothing' | 'removal';
  figures: [Figure, string][];
  date?: string;
  /** In UTC, with as much of the date as is given. */
  times: string[];
  externalId?: string;
  sportName?: string;
}

function aboutOf(text: string): Statement['about'] {
  if (/Record none|Yields no/.test(text)) return 'nothing';
  if (text.includes('Record deletion')) return 'removal';
  return /its timeline|Record stages/.test(text) ? 'timeline' : 'record';
}

function figuresIn(text: string): Statement['figures'] {
  const plain = text
    .replace('no HRV', 'HRV none')
    .replace('no resting HR', 'RHR none')
    .replace(/no HR\b/, 'avgHr none');
  return Object.entries(WORDINGS).flatMap(([figure, wordings]) => {
    const [stated] = wordings.flatMap(
      (wording) => new RegExp(wording.replace('#', NUMBER), 'i').exec(plain)?.[1] ?? [],
    );
    return stated ? [[figure as Figure, stated]] : [];
  });
}

/** Each table row as one line, with its column's heading before each cell. */
function rowsIn(markdown: string): string[] {
  const tables = markdown.match(/(^\|.*\r?\n?)+/gm) ?? [];
  return tables.flatMap((table) => {
    const [headings = [], , ...rows] = table
      .trim()
      .split('\n')
      .map((line) =>
        line
          .trim()
          .split(/\s*\|\s*/)
          .slice(1, -1),
      );
    return rows.map((cells) =>
      cells.map((cell, column) => `${headings[column]} ${cell}`).join('; '),
    );
  });
}

export function statementsIn(sourcesPage: string): Statement[] {
  let file: string | undefined;
  return rowsIn(sourcesPage.split('## Right values')[1] ?? '').map((text) => {
    if (!text.startsWith('File its')) file = /^File `(.+?)`/.exec(text)?.[1];
    const times = text.match(/(?:[\d-]{5,10}[T ])?\d\d:\d\d:\d\d(?:\.\d+)?/g) ?? [];
    return {
      text,
      file,
      about: aboutOf(text),
      figures: figuresIn(text),
      date: /\b(?:night|day|date) (\d{4}-\d\d-\d\d)/i.exec(text)?.[1],
      times: times.map((time) => time.replace(' ', 'T')),
      externalId: /(?:externalId|^Id|remove Workout) (\w+)/.exec(text)?.[1],
      sportName: /Type ([^;]+)/.exec(text)?.[1],
    };
  });
}

/** Within half of the last digit that is stated. */
export function agrees(stated: string, actual: number | null | undefined): boolean {
  if (stated === 'none' || actual == null) return stated === 'none' && actual == null;
  const decimals = /\.(\d+)/.exec(stated)?.[1]?.length ?? 0;
  const scaled = stated.endsWith('%') ? actual * 100 : actual;
  return Math.abs(scaled - parseFloat(stated)) <= 0.5 / 10 ** decimals + 1e-9;
}
