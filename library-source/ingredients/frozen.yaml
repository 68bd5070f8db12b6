- id: ice-cream
  name: ice cream
  allergens: [milk, egg]
  description: Dense ice cream makes a thicker shake than airy kinds; soften it for five minutes first.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: vanilla-ice-cream
  name: vanilla ice cream
  parentId: ice-cream
  allergens: [milk, egg]
  description: The base of most shakes and floats, since it carries any other flavor.
  substituteIds: [frozen-custard, dairy-free-vanilla-ice-cream]
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: chocolate-ice-cream
  name: chocolate ice cream
  parentId: ice-cream
  allergens: [milk, egg]
  description: Gives a deeper cocoa flavor than syrup over vanilla does.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: strawberry-ice-cream
  name: strawberry ice cream
  parentId: ice-cream
  allergens: [milk, egg]
  description: Look for fruit high on the ingredient list rather than a bright pink color.
  substituteIds: [vanilla-ice-cream]
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: coffee-ice-cream
  name: coffee ice cream
  parentId: ice-cream
  allergens: [milk, egg]
  hasCaffeine: true
  description: Brings coffee flavor to a shake without thinning it.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: mint-chocolate-chip-ice-cream
  name: mint chocolate chip ice cream
  aliases: [mint choc chip ice cream]
  parentId: ice-cream
  allergens: [milk, egg, soy]
  description: Kinds with thin flakes rather than chunks pass through a straw.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: pistachio-ice-cream
  name: pistachio ice cream
  aliases: [pistachio gelato]
  parentId: ice-cream
  allergens: [milk, egg, tree nuts]
  description: A dull khaki color usually means real nuts rather than almond flavoring.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: frozen-custard
  name: frozen custard
  parentId: ice-cream
  allergens: [milk, egg]
  description: Extra yolk and little air make it denser than ordinary vanilla ice cream.
  substituteIds: [vanilla-ice-cream]
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: dairy-free-vanilla-ice-cream
  name: dairy-free vanilla ice cream
  aliases: [vegan ice cream, vegan vanilla ice cream]
  description: Made from oats, soy, nuts or coconut, so check the tub for allergens.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: orange-sherbet
  name: orange sherbet
  allergens: [milk]
  description: A fruit ice with a little dairy, which foams when soda is poured over it.
  substituteIds: [rainbow-sherbet]
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: lime-sherbet
  name: lime sherbet
  allergens: [milk]
  description: Melts into a tart, pale green froth on top of a punch.
  substituteIds: [lemon-sorbet]
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: rainbow-sherbet
  name: rainbow sherbet
  allergens: [milk]
  description: A swirl of orange, lime and raspberry that looks best unstirred.
  substituteIds: [orange-sherbet, lime-sherbet]
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: lemon-sorbet
  name: lemon sorbet
  description: A sharp fruit ice that whisks into a soft slush; a few brands include egg white or milk.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: raspberry-sorbet
  name: raspberry sorbet
  description: Gives concentrated berry flavor without seeds.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: pineapple-sorbet
  name: pineapple sorbet
  description: A sweet-tart ice that floats well on wine or soda.
  gramsPerPiece: 66
  pieceNames: [scoop, scoops]

- id: acai-puree
  name: açaí purée
  aliases: [açaí, açaí pulp]
  description: Earthy purple palm-fruit pulp, sold in frozen packets to break up before blending.
  gramsPerPiece: 100
  pieceNames: [packet, packets]

- id: soursop-pulp
  name: soursop pulp
  aliases: [soursop, guanábana]
  description: Creamy white pulp that tastes of pineapple and strawberry; remove any seeds, which are toxic.
  gramsPerCup: 225

- id: mamey-pulp
  name: mamey pulp
  aliases: [mamey, mamey sapote]
  description: Salmon-colored fruit with a flavor of sweet potato and almond.
  gramsPerCup: 175

- id: lulo-pulp
  name: lulo pulp
  aliases: [lulo, naranjilla]
  description: A green Andean pulp with the sourness of lime and rhubarb.
  gramsPerCup: 240

- id: lucuma-pulp
  name: lúcuma pulp
  aliases: [lúcuma]
  description: A dry, golden Peruvian fruit that tastes of maple and butterscotch.
  gramsPerCup: 240

- id: tamarillo-pulp
  name: tamarillo pulp
  aliases: [tamarillo, tree tomato, tomate de árbol]
  description: A tangy orange pulp somewhere between passion fruit and tomato.
  gramsPerCup: 240

- id: sapodilla
  name: sapodilla
  aliases: [chikoo, sapota]
  description: A grainy brown fruit with a malty taste, most often found frozen in slices.
  gramsPerCup: 240

- id: durian
  name: durian
  description: Custardy, powerfully scented flesh that should be stored tightly sealed.
  gramsPerCup: 243
