- id: orange-liqueur
  name: orange liqueur
  abv: 35
  description: Any sweetened orange-peel spirit; stronger bottles make crisper drinks.

- id: triple-sec
  name: triple sec
  parentId: orange-liqueur
  abv: 35
  description: Clear orange liqueur on a neutral base, the usual sweetener in a Margarita.
  substituteIds: [orange-liqueur]

- id: cointreau
  name: Cointreau
  parentId: triple-sec
  abv: 40
  description: A strong, clean triple sec made with sweet and bitter peels.
  substituteIds: [triple-sec, orange-liqueur]

- id: orange-curacao
  name: orange curaçao
  aliases: [curaçao, dry curaçao]
  parentId: orange-liqueur
  abv: 40
  description: Richer and spicier than triple sec, and at home with aged rum.
  substituteIds: [grand-marnier, triple-sec]

- id: grand-marnier
  name: Grand Marnier
  parentId: orange-liqueur
  abv: 40
  description: Bitter orange liqueur blended with cognac.
  substituteIds: [orange-curacao, triple-sec]

- id: blue-curacao
  name: blue curaçao
  abv: 22
  description: An orange-flavored liqueur chosen for its color, which turns green in yellow juice.

- id: coffee-liqueur
  name: coffee liqueur
  aliases: [Kahlúa, Tia Maria]
  abv: 20
  hasCaffeine: true
  description: Brands range from syrupy to dry, so adjust any added sugar to suit.

- id: irish-cream
  name: Irish cream
  aliases: [Baileys, Irish cream liqueur]
  abv: 17
  allergens: [milk]
  hasCaffeine: true
  description: Whiskey, cream and cocoa in a liqueur that curdles on contact with citrus.
  substituteIds: [marula-cream-liqueur]

- id: marula-cream-liqueur
  name: marula cream liqueur
  aliases: [Amarula]
  abv: 17
  allergens: [milk]
  description: A South African cream liqueur with a fruity caramel flavor.
  substituteIds: [irish-cream]

- id: advocaat
  name: advocaat
  aliases: [egg liqueur]
  abv: 17
  allergens: [egg]
  description: A Dutch liqueur of yolks, sugar and spirit, as thick as custard.

- id: amaretto
  name: amaretto
  aliases: [Disaronno, almond liqueur]
  abv: 28
  allergens: [tree nuts]
  description: A sweet, marzipan-flavored liqueur made from apricot kernels or almonds.

- id: hazelnut-liqueur
  name: hazelnut liqueur
  aliases: [Frangelico]
  abv: 20
  allergens: [tree nuts]
  description: Tastes of toasted nuts, cocoa and vanilla.
  substituteIds: [amaretto]

- id: creme-de-noyaux
  name: crème de noyaux
  abv: 25
  allergens: [tree nuts]
  description: A red, almond-flavored liqueur made from stone-fruit kernels.
  substituteIds: [amaretto]

- id: creme-de-cacao
  name: crème de cacao
  aliases: [chocolate liqueur]
  abv: 24
  description: A sweet cocoa liqueur that contains no cream despite its name.

- id: white-creme-de-cacao
  name: white crème de cacao
  parentId: creme-de-cacao
  abv: 24
  description: Adds chocolate flavor while leaving a drink's color alone.
  substituteIds: [creme-de-cacao]

- id: dark-creme-de-cacao
  name: dark crème de cacao
  aliases: [brown crème de cacao]
  parentId: creme-de-cacao
  abv: 24
  description: The brown version, with a more roasted cocoa taste.
  substituteIds: [creme-de-cacao]

- id: creme-de-menthe
  name: crème de menthe
  aliases: [mint liqueur]
  abv: 24
  description: A sweet peppermint liqueur whose green and clear forms taste alike.

- id: green-creme-de-menthe
  name: green crème de menthe
  parentId: creme-de-menthe
  abv: 24
  description: The colored version that makes a Grasshopper green.
  substituteIds: [creme-de-menthe]

- id: white-creme-de-menthe
  name: white crème de menthe
  parentId: creme-de-menthe
  abv: 24
  description: The clear version, which keeps brandy from turning muddy.
  substituteIds: [creme-de-menthe]

- id: creme-de-cassis
  name: crème de cassis
  aliases: [cassis, blackcurrant liqueur]
  abv: 18
  description: A dense blackcurrant liqueur that browns unless it is refrigerated after opening.
  substituteIds: [creme-de-mure, raspberry-liqueur]

- id: creme-de-mure
  name: crème de mûre
  aliases: [blackberry liqueur]
  abv: 18
  description: A jammy blackberry liqueur heavy enough to bleed down through crushed ice.
  substituteIds: [creme-de-cassis, raspberry-liqueur]

- id: raspberry-liqueur
  name: raspberry liqueur
  aliases: [Chambord, crème de framboise]
  abv: 16.5
  description: A dark, sweet berry liqueur, often rounded with vanilla.
  substituteIds: [creme-de-mure, creme-de-cassis]

- id: creme-de-violette
  name: crème de violette
  aliases: [violet liqueur]
  abv: 20
  description: A purple floral liqueur that tastes soapy beyond a small measure.

- id: banana-liqueur
  name: banana liqueur
  aliases: [crème de banane]
  abv: 25
  description: Good ones taste of cooked banana rather than candy.

- id: maraschino-liqueur
  name: maraschino liqueur
  aliases: [maraschino, Luxardo maraschino]
  abv: 32
  description: A clear, nutty liqueur of marasca cherries, unlike the syrup in a cherry jar.

- id: cherry-liqueur
  name: cherry liqueur
  aliases: [Cherry Heering, cherry brandy]
  abv: 24
  description: Dark red and rich, with the flavor of spiced cherry preserves.

- id: apricot-liqueur
  name: apricot liqueur
  aliases: [apricot brandy]
  abv: 24
  description: The sweet fruit liqueur that old recipes mean by apricot brandy.
  substituteIds: [peach-liqueur]

- id: peach-liqueur
  name: peach liqueur
  aliases: [crème de pêche]
  abv: 18
  description: Fuller and closer to ripe fruit than peach schnapps.
  substituteIds: [peach-schnapps, apricot-liqueur]

- id: peach-schnapps
  name: peach schnapps
  aliases: [Archers]
  abv: 20
  description: A clear, candy-sweet liqueur for juice highballs and shots.
  substituteIds: [peach-liqueur]

- id: melon-liqueur
  name: melon liqueur
  aliases: [Midori]
  abv: 20
  description: Bright green and very sweet, it needs plenty of citrus.

- id: sour-apple-liqueur
  name: sour apple liqueur
  aliases: [apple schnapps, sour apple schnapps]
  abv: 15
  description: A neon green liqueur with the tang of apple candy.

- id: passion-fruit-liqueur
  name: passion fruit liqueur
  aliases: [Passoã]
  abv: 17
  description: A red, sweet-tart liqueur that reinforces the fresh fruit.

- id: lychee-liqueur
  name: lychee liqueur
  abv: 20
  description: A clear liqueur with the rose-like scent of the fruit.
  substituteIds: [elderflower-liqueur]

- id: elderflower-liqueur
  name: elderflower liqueur
  aliases: [St-Germain]
  abv: 20
  description: Floral with notes of pear, and especially good with sparkling wine.
  substituteIds: [elderflower-cordial]

- id: limoncello
  name: limoncello
  abv: 28
  description: A sweet Italian infusion of lemon peel, kept in the freezer.

- id: coconut-rum
  name: coconut rum
  aliases: [Malibu, coconut liqueur]
  abv: 21
  allergens: [coconut]
  description: A sweet, low-strength liqueur that cannot stand in for ordinary rum.

- id: sloe-gin
  name: sloe gin
  abv: 26
  description: A tart red liqueur made by steeping blackthorn fruit and sugar in gin.

- id: southern-comfort
  name: Southern Comfort
  abv: 35
  description: An American whiskey liqueur flavored with peach and spice.

- id: drambuie
  name: Drambuie
  abv: 40
  description: Scotch sweetened with heather honey and herbs.

- id: benedictine
  name: Bénédictine
  aliases: [DOM Bénédictine]
  abv: 40
  description: A honeyed French herbal liqueur that shows even by the teaspoon.

- id: green-chartreuse
  name: green Chartreuse
  aliases: [Chartreuse]
  abv: 55
  description: A powerful, peppery herbal liqueur made under the direction of Carthusian monks.

- id: yellow-chartreuse
  name: yellow Chartreuse
  abv: 43
  description: Softer and sweeter than the green, with honey and saffron notes.

- id: galliano
  name: Galliano
  abv: 42.3
  description: A yellow Italian liqueur of vanilla and anise.

- id: licor-43
  name: Licor 43
  aliases: [Cuarenta y Tres]
  abv: 31
  description: A Spanish vanilla and citrus liqueur most often paired with espresso.

- id: anise-liqueur
  name: anise liqueur
  aliases: [sambuca, anisette]
  abv: 38
  description: A clear, syrupy licorice liqueur that Italians add to coffee.

- id: pastis
  name: pastis
  aliases: [Pernod, Ricard]
  abv: 43
  description: A French anise aperitif that turns milky with water.
  substituteIds: [absinthe]

- id: falernum
  name: falernum
  aliases: [velvet falernum]
  abv: 11
  allergens: [tree nuts]
  description: A Barbadian liqueur of lime, clove, ginger and almond.

- id: allspice-dram
  name: allspice dram
  aliases: [pimento dram, allspice liqueur]
  abv: 23
  description: A rum-based liqueur so spicy that a teaspoon or two seasons a drink.

- id: campari
  name: Campari
  aliases: [red bitter aperitif]
  abv: 24
  description: The firmly bitter red aperitif behind the Negroni.

- id: aperol
  name: Aperol
  abv: 11
  description: A light orange and rhubarb aperitif, sweeter and gentler than Campari.

- id: gentian-liqueur
  name: gentian liqueur
  aliases: [Suze]
  abv: 20
  description: A yellow French aperitif with an earthy, rooty bitterness.

- id: amaro
  name: amaro
  aliases: [Italian bitter liqueur]
  abv: 28
  description: Any bittersweet Italian herbal liqueur; a medium-bodied one mixes most easily.

- id: averna
  name: Averna
  aliases: [Amaro Averna]
  parentId: amaro
  abv: 29
  description: A Sicilian amaro with cola, caramel and orange notes.
  substituteIds: [amaro]

- id: amaro-nonino
  name: Amaro Nonino
  aliases: [Nonino]
  parentId: amaro
  abv: 35
  description: A light, grappa-based amaro that tastes of orange and burnt sugar.
  substituteIds: [amaro]

- id: cynar
  name: Cynar
  parentId: amaro
  abv: 16.5
  description: A dark, vegetal amaro whose botanicals include artichoke leaves.
  substituteIds: [amaro]

- id: fernet
  name: fernet
  aliases: [Fernet-Branca]
  abv: 39
  description: Bracingly bitter and mentholated, too forceful to replace other amari.

- id: aromatic-bitters
  name: aromatic bitters
  aliases: [bitters]
  abv: 44
  description: Concentrated bark and spice in alcohol, used by the dash as a seasoning.

- id: angostura-bitters
  name: Angostura bitters
  aliases: [Angostura]
  parentId: aromatic-bitters
  abv: 44.7
  description: Trinidad's aromatic bitters, with a taste of clove, cinnamon and gentian.
  substituteIds: [aromatic-bitters]

- id: peychauds-bitters
  name: Peychaud's bitters
  aliases: [Creole bitters]
  abv: 35
  description: Bright red New Orleans bitters with anise and cherry notes.

- id: orange-bitters
  name: orange bitters
  abv: 28
  description: Dry, spiced orange peel that lifts gin and vermouth.
  substituteIds: [aromatic-bitters]

- id: chocolate-bitters
  name: chocolate bitters
  aliases: [mole bitters]
  abv: 40
  description: Cacao and spice bitters that suit aged tequila and rum.
  substituteIds: [aromatic-bitters]

- id: pimms-no-1
  name: Pimm's No. 1
  aliases: [Pimm's, fruit cup liqueur]
  abv: 25
  description: A tea-colored English gin liqueur with bitter orange and spice, made for long summer drinks.
