export const createReportRequest = (job, fields = {}) => ({
  jobId: job.id,
  type: 'full',
  language: 'en',
  companyName: 'Nowak Electric',
  technicianName: 'Marek Nowak',
  ...fields,
});

export const createSignatureInput = (fields = {}) => ({
  signerName: 'Anna Weber',
  role: 'customer',
  strokes: [
    {
      kind: 'pen',
      color: 'black',
      weight: 'thick',
      points: [
        [0.1, 0.5],
        [0.9, 0.5],
      ],
    },
  ],
  ...fields,
});

/** Special glyphs, names in other alphabets, and letters that would form ligatures. */
export const SCRIPT_SAMPLES = [
  'ŁĄĘŻŹĆŃŚ łąęż ß œ ¿ MΩ µF m³ CO₂',
  'Олексій Ґудзь',
  'Γιώργος Παπαδόπουλος',
  'İpek Yıldız Çağlar',
  'Nguyễn Thị Hường',
  'office fitting',
];
