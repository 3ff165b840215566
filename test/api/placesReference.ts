// Model-labelled from memory: approximate centres of well-known localities, as "name lat lon".

function parseLocalities(localitiesByCity: Record<string, string>) {
  return Object.entries(localitiesByCity).flatMap(([city, localities]) =>
    localities.split(';').map((locality) => {
      const [, name, lat, lon] = /(\S.*) (\S+) (\S+)$/.exec(locality)!;
      return { query: `${name}, ${city}`, point: { lat: Number(lat), lon: Number(lon) } };
    }),
  );
}

/** The cleaning rules and the alias table were tuned against this list. */
export const tuningLocalities = parseLocalities({
  Mumbai: `Andheri West 19.136 72.827; Juhu 19.105 72.827; Powai 19.118 72.906;
    Colaba 18.91 72.815; Dadar 19.019 72.843; Worli 19.009 72.817; Lower Parel 18.996 72.83;
    Chembur 19.052 72.9; Ghatkopar 19.086 72.908; Mulund 19.173 72.956; Borivali 19.231 72.857;
    Malad 19.187 72.848; Goregaon 19.165 72.85; Versova 19.135 72.814; Lokhandwala 19.143 72.824;
    Sion 19.04 72.862; Byculla 18.979 72.834; Vile Parle 19.1 72.844; Mira Road 19.281 72.869;
    Vashi 19.077 72.998; Nerul 19.033 73.018; Kharghar 19.047 73.07; BKC 19.066 72.866`,
  Delhi: `Connaught Place 28.632 77.219; Saket 28.522 77.21; Hauz Khas 28.549 77.203;
    Dwarka 28.592 77.046; Rohini 28.73 77.1; Lajpat Nagar 28.568 77.243; Karol Bagh 28.652 77.19;
    Vasant Kunj 28.527 77.155; Greater Kailash 28.545 77.238; Janakpuri 28.622 77.087;
    Pitampura 28.699 77.138; Mayur Vihar 28.607 77.297; Laxmi Nagar 28.632 77.277;
    Rajouri Garden 28.644 77.122; Chandni Chowk 28.656 77.23; Punjabi Bagh 28.668 77.128;
    Paschim Vihar 28.669 77.1; Okhla 28.545 77.28; Model Town 28.712 77.191; CR Park 28.539 77.249`,
  Gurgaon: `DLF Phase 3 28.493 77.097; Sector 56 28.424 77.103; Sohna Road 28.412 77.042;
    Sushant Lok 28.462 77.079; Sector 14 28.473 77.047; Palam Vihar 28.508 77.035;
    Sector 49 28.412 77.052; Cyber City 28.495 77.089`,
  Noida: `Sector 18 28.57 77.324; Sector 62 28.62 77.364; Sector 137 28.51 77.407;
    Sector 50 28.571 77.365; Sector 76 28.566 77.381`,
  Ghaziabad: `Indirapuram 28.641 77.371; Vaishali 28.646 77.34`,
  Bangalore: `Koramangala 12.935 77.624; Indiranagar 12.974 77.641; Whitefield 12.97 77.75;
    Jayanagar 12.928 77.584; JP Nagar 12.906 77.586; HSR Layout 12.912 77.642;
    BTM Layout 12.916 77.61; Marathahalli 12.957 77.701; Electronic City 12.845 77.665;
    Malleshwaram 13.003 77.569; Hebbal 13.036 77.595; Yelahanka 13.1 77.596;
    Banashankari 12.925 77.555; Rajajinagar 12.991 77.554; Bellandur 12.928 77.677;
    Sarjapur Road 12.911 77.684; Basavanagudi 12.942 77.574; Frazer Town 12.998 77.614;
    KR Puram 13.008 77.696; Kalyan Nagar 13.025 77.64; Bannerghatta Road 12.888 77.597;
    MG Road 12.975 77.607`,
  Hyderabad: `Banjara Hills 17.416 78.438; Jubilee Hills 17.431 78.408; Gachibowli 17.44 78.349;
    Madhapur 17.448 78.391; Hitech City 17.447 78.377; Kondapur 17.465 78.36;
    Kukatpally 17.488 78.41; Begumpet 17.444 78.465; Ameerpet 17.437 78.448;
    Dilsukhnagar 17.369 78.526; Miyapur 17.497 78.357; Mehdipatnam 17.394 78.438;
    Uppal 17.402 78.56; LB Nagar 17.348 78.551; Himayatnagar 17.402 78.485;
    Manikonda 17.404 78.385; Charminar 17.362 78.475; Tarnaka 17.428 78.538`,
  Chennai: `T. Nagar 13.041 80.234; Adyar 13.005 80.256; Anna Nagar 13.086 80.21;
    Velachery 12.979 80.22; Mylapore 13.035 80.268; Besant Nagar 13 80.268;
    Nungambakkam 13.059 80.242; Tambaram 12.925 80.118; Porur 13.036 80.157; Guindy 13.008 80.213;
    Thiruvanmiyur 12.985 80.26; Sholinganallur 12.901 80.228; Egmore 13.075 80.259;
    Kodambakkam 13.052 80.225; Chromepet 12.952 80.143; Alwarpet 13.034 80.253;
    Thoraipakkam 12.94 80.236; KK Nagar 13.04 80.199`,
  Kolkata: `Salt Lake 22.585 88.415; Park Street 22.551 88.355; Ballygunge 22.528 88.365;
    New Town 22.585 88.468; Behala 22.498 88.313; Tollygunge 22.495 88.346; Garia 22.463 88.388;
    Jadavpur 22.496 88.37; Dum Dum 22.625 88.415; Alipore 22.53 88.331; Shyambazar 22.601 88.373;
    Gariahat 22.519 88.366; Kasba 22.517 88.388; Lake Town 22.605 88.403; Rajarhat 22.622 88.465;
    Bhowanipore 22.533 88.346`,
  Pune: `Kothrud 18.507 73.808; Koregaon Park 18.537 73.894; Baner 18.56 73.785;
    Hinjewadi 18.591 73.739; Viman Nagar 18.567 73.914; Wakad 18.599 73.763; Aundh 18.56 73.808;
    Hadapsar 18.502 73.93; Kharadi 18.551 73.94; Kalyani Nagar 18.548 73.902;
    Magarpatta 18.516 73.928; Deccan Gymkhana 18.517 73.84; Pimple Saudagar 18.596 73.798;
    Kondhwa 18.47 73.89; Camp 18.513 73.879; Bavdhan 18.517 73.778`,
  Ahmedabad: `Navrangpura 23.037 72.56; Satellite 23.028 72.52; Vastrapur 23.038 72.529;
    Bopal 23.033 72.465; Maninagar 22.997 72.603; Prahlad Nagar 23.012 72.509;
    Chandkheda 23.11 72.583; Paldi 23.012 72.563; Thaltej 23.05 72.51; Gota 23.1 72.538`,
});

/** Written after tuning. docs/gazetteer.md reports its result before its misses were corrected. */
export const holdoutLocalities = parseLocalities({
  Mumbai: `Santacruz 19.082 72.841; Khar 19.07 72.836; Mahim 19.04 72.842; Matunga 19.027 72.854;
    Wadala 19.018 72.862; Kandivali 19.205 72.85; Jogeshwari 19.136 72.849; Kurla 19.07 72.881;
    Bhandup 19.146 72.938; Kanjurmarg 19.129 72.931; Chandivali 19.11 72.898;
    Oshiwara 19.149 72.834; Nariman Point 18.926 72.823; Malabar Hill 18.955 72.799;
    Dahisar 19.25 72.86; Saki Naka 19.103 72.888; Kamothe 19.018 73.096; Koparkhairane 19.104 73.005`,
  Delhi: `Defence Colony 28.573 77.233; Vasant Vihar 28.56 77.161; Malviya Nagar 28.534 77.21;
    Shalimar Bagh 28.715 77.16; Ashok Vihar 28.691 77.175; Uttam Nagar 28.621 77.059;
    Paharganj 28.644 77.213; Sarita Vihar 28.531 77.291; Dilshad Garden 28.684 77.318;
    Anand Vihar 28.651 77.305; East of Kailash 28.557 77.245; Chhatarpur 28.498 77.183;
    Subhash Nagar 28.637 77.113; Kashmere Gate 28.667 77.229; Chanakyapuri 28.595 77.188;
    Vivek Vihar 28.67 77.315`,
  Gurgaon: `Sector 57 28.423 77.08; Sector 31 28.453 77.05; Manesar 28.357 76.937;
    Sector 102 28.476 76.972`,
  Noida: `Sector 15 28.584 77.311; Sector 150 28.43 77.483; Sector 78 28.563 77.389`,
  Bangalore: `RT Nagar 13.021 77.595; Vijayanagar 12.97 77.535; Kengeri 12.912 77.484;
    Banaswadi 13.012 77.648; Sadashivanagar 13.008 77.581; Varthur 12.94 77.746;
    Bommanahalli 12.903 77.624; Madiwala 12.922 77.618; Nagarbhavi 12.965 77.512;
    Mahadevapura 12.99 77.69; CV Raman Nagar 12.985 77.663; Sahakar Nagar 13.062 77.587;
    Jakkur 13.078 77.607; Basaveshwaranagar 12.988 77.538; Horamavu 13.028 77.66;
    Padmanabhanagar 12.916 77.557; Kadugodi 12.997 77.761`,
  Hyderabad: `Secunderabad 17.44 78.499; Somajiguda 17.425 78.458; Kompally 17.537 78.485;
    Sainikpuri 17.49 78.547; Nizampet 17.517 78.384; Bachupally 17.543 78.365;
    Chandanagar 17.494 78.327; Malkajgiri 17.45 78.533; Bowenpally 17.468 78.48;
    Narsingi 17.387 78.357; Vanasthalipuram 17.33 78.57; Shamshabad 17.26 78.395;
    Khairatabad 17.412 78.461; Chikkadpally 17.404 78.496`,
  Chennai: `Kilpauk 13.083 80.24; Ashok Nagar 13.036 80.212; Vadapalani 13.051 80.212;
    Perambur 13.115 80.235; Mogappair 13.083 80.175; Medavakkam 12.919 80.19;
    Pallikaranai 12.937 80.208; Nanganallur 12.98 80.19; Perungudi 12.963 80.243;
    Royapettah 13.054 80.264; Ambattur 13.114 80.153; Koyambedu 13.07 80.195;
    Kotturpuram 13.019 80.242; Aminjikarai 13.072 80.222`,
  Kolkata: `New Alipore 22.51 88.332; Kalighat 22.519 88.345; Esplanade 22.565 88.351;
    Dhakuria 22.508 88.371; Jodhpur Park 22.505 88.364; Kankurgachi 22.58 88.39;
    Beliaghata 22.564 88.394; Baranagar 22.643 88.37; Naktala 22.473 88.367;
    Mukundapur 22.494 88.404; Phoolbagan 22.572 88.39; Thakurpukur 22.463 88.307`,
  Pune: `Shivajinagar 18.531 73.847; Katraj 18.453 73.862; Warje 18.483 73.8; Wagholi 18.58 73.98;
    Yerawada 18.553 73.885; Swargate 18.501 73.862; Mundhwa 18.534 73.929; Pimpri 18.625 73.803;
    Dhayari 18.443 73.81; Lohegaon 18.595 73.926; Sahakar Nagar 18.487 73.852; Bhosari 18.625 73.848`,
  Ahmedabad: `Bodakdev 23.04 72.513; Ghatlodia 23.07 72.54; Naroda 23.07 72.657;
    Nikol 23.047 72.668; Vastral 23.001 72.66; Memnagar 23.051 72.536; Ambli 23.028 72.482;
    Ranip 23.08 72.572`,
});
