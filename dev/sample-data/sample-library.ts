export type SampleSet = {
  name: string;
  /** The number of leading cards that have been studied and are in review. */
  studiedCount: number;
  flockSize: number;
  /** One card per line, as `front | back`. */
  lines: string;
};

export const SAMPLE_LIBRARY: Record<string, SampleSet[]> = {
  Biology: [
    {
      name: 'Cell structure',
      studiedCount: 10,
      flockSize: 10,
      lines: `What do ribosomes build? | Proteins
Nucleus | Holds the cell’s DNA
Lysosome | Digests waste
Golgi apparatus | Packages and ships proteins
Where is ATP made? | Mostly in the mitochondria
Vacuole | Stores water and nutrients
Cytoskeleton | Gives the cell its shape
What makes rough ER rough? | The ribosomes on its surface
Smooth ER | Makes lipids and breaks down toxins
Chloroplast | Turns light, water and carbon dioxide into sugar
What is a plant cell wall made of? | Cellulose
Nucleolus | Assembles the subunits of ribosomes
Peroxisome | Breaks down fatty acids and hydrogen peroxide
Centrosome | Organizes microtubules for cell division
Cytosol | The fluid around the organelles
What is the cell membrane made of? | A phospholipid bilayer with proteins in it
Flagellum | A long tail that moves the cell
Cilia | Short hairs that sweep fluid along
Chromatin | DNA wound around histone proteins
Which cells have no nucleus? | Prokaryotes, such as bacteria
Vesicle | A small sac that carries cargo
Osmosis | Water crossing a membrane toward more solute
Endocytosis | Taking material in by folding the membrane
Cristae | The folds of the inner mitochondrial membrane
Plasmodesmata | Channels between neighbouring plant cells`,
    },
    {
      name: 'Genetics',
      studiedCount: 8,
      flockSize: 20,
      lines: `Allele | One version of a gene
Genotype | The alleles that an organism carries
Phenotype | The traits that can be observed
Which base pairs with adenine in DNA? | Thymine
Codon | Three bases that code for one amino acid
How many chromosomes are in a human gamete? | 23
Transcription | Copying DNA into messenger RNA
Heterozygous | Having two different alleles of a gene`,
    },
    {
      name: 'Enzymes',
      studiedCount: 0,
      flockSize: 20,
      lines: `Active site | Where the substrate binds
What does amylase break down? | Starch
Denaturation | Loss of shape through heat or pH
Cofactor | A non-protein part that an enzyme needs
Pepsin | Digests protein in the stomach`,
    },
  ],
  'By heart': [
    {
      name: 'The Winter Store',
      studiedCount: 6,
      flockSize: 20,
      lines: `Verse 1 | The nuthatch walks the oak head down, and reads the bark as I read books.
Verse 2 | She carries autumn, seed by seed, to all her narrow, hidden nooks.
Verse 3 | She taps each one until it holds; she roofs it with a flake of moss,
Verse 4 | then turns to mark the branch, the light, the place where two grey shadows cross.
Verse 5 | And when the snow has closed the wood, and every twig is white and bare,
Verse 6 | she goes to what she put away, and finds it, as she left it, there.`,
    },
  ],
  Languages: [
    {
      name: 'French at school',
      studiedCount: 10,
      flockSize: 20,
      lines: `l’élève | the pupil
la bibliothèque | the library
le cahier | the notebook
les devoirs | the homework
apprendre par cœur | to learn by heart
réviser | to revise
la récréation | the break
le tableau | the board
réussir | to pass
la leçon | the lesson
l’emploi du temps | the timetable
la rentrée | the start of the school year`,
    },
  ],
};
