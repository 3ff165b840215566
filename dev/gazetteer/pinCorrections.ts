/** Model-labelled. Maps a PIN whose points are all missing or wrong to an adjacent PIN. */
export const ADJACENT_PINS: Record<number, number> = {
  110075: 110077, // Dwarka
  122007: 122015, // Gurugram Industrial Estate
  122008: 122016, // DLF Phase 2
  122009: 122003, // DLF Phase 4
  122010: 122016, // DLF Phase 3
  122011: 122003, // Gurugram Sector 56
  122017: 122015, // Palam Vihar
  122018: 122101, // South City 2
  201019: 201010, // Vaishali
  201311: 201306, // Tilapta
  201318: 201316, // Greater Noida West
  380060: 380061, // Sola
  380063: 380061, // Sola Housing Board
  382428: 382475, // Bhat
  400085: 400094, // BARC
  400602: 400601, // Naupada
  411017: 411018, // Pimpri Colony
  500042: 500018, // HAL, Balanagar
  500050: 500019, // Chandanagar
  500087: 500094, // JJ Nagar Colony
  560017: 560075, // Vimanapura
  560033: 560084, // Maruthi Sevanagar
  560038: 560008, // Indiranagar
  560051: 560042, // Shivajinagar
  560062: 560111, // Doddakallasandra
  560071: 560008, // Domlur
  560087: 560103, // Varthur
  560099: 560081, // Bommasandra
  560112: 560065, // Kodigehalli
  600022: 600015, // Raj Bhavan
  600025: 600015, // Anna University
  600026: 600093, // Vadapalani
  600028: 600004, // Raja Annamalaipuram
  600032: 600016, // Guindy Industrial Estate
  600034: 600006, // Nungambakkam
  600050: 600101, // Padi
  600051: 600118, // Madhavaram Milk Colony
  600057: 600019, // Ennore
  600060: 600118, // Madhavaram
  600068: 600019, // Manali
  600086: 600014, // Gopalapuram
  600088: 600016, // Adambakkam
  600091: 600117, // Madipakkam
  600094: 600024, // Choolaimedu
  600095: 600107, // Maduravoyal
  600110: 600118, // Ponniammanmedu
  600115: 600097, // Injambakkam
  600129: 600100, // Kovilambakkam
  600130: 600119, // Navalur
  700135: 700161, // Rajarhat
  700146: 700149, // Kodalia
  700147: 700149, // Subhas Gram
};
