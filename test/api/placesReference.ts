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
